import { getLot, updateLot } from '@aste/domain/api/staff/lots';
import { updateRound } from '@aste/domain/api/staff/rounds';
import { createImportContext } from '../import/import-context.ts';

/** Starts a test server with a signed-in member, and functions that edit a lot at its current version. */
export async function createStaffContext({ role, ...overrides } = {}) {
  const context = await createImportContext(overrides);
  const member = await context.addStaff({ role });
  const readLot = (id) => member.call(getLot, { params: { id } });

  /** Sends a write about the lot or its latest round. `buildBody` receives the lot. */
  async function sendWrite(contract, id, buildBody) {
    const current = await readLot(id);
    const params = { id, round_id: current.rounds[0].id };
    const { version } = current;
    return member.send(
      contract,
      buildBody ? { params, body: { version, ...buildBody(current) } } : { params, querystring: { version } },
    );
  }

  return {
    ...context,
    member,
    readLot,
    sendWrite,
    editLot: (id, fields) => sendWrite(updateLot, id, ({ lot }) => ({ lot: { ...lot, ...fields } })),
    editRound: (id, fields) =>
      sendWrite(updateRound, id, ({ rounds }) => ({ round: { ...rounds[0].round, ...fields } })),
    async importLot(row, sourceName = 'portal') {
      await context.importRows([row], { sourceName });
      return (await context.getLot(row.id, sourceName)).id;
    },
  };
}
