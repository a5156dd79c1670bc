import { randomUUID } from 'node:crypto';
import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { addFavourite } from '@aste/domain/api/favourites';
import { listHeldRows } from '@aste/domain/api/staff/held-rows';
import { createRow, formatCsv } from '../import/import-context.ts';
import { createStaffContext } from '../staff/staff-context.ts';
import { previewFile } from '../support/staff.ts';
import { buildExample } from './generate-requests.ts';

/** Values for the fields whose rules a JSON schema does not express. */
const EXAMPLES = {
  places: [{ level: 'city', name: 'Monza', code: '108033' }],
  polygon: [
    [9, 45],
    [10, 45],
    [9.3, 46],
  ],
  bbox: [9, 45, 10, 46],
  cursor: undefined,
  page: 1,
  email: 'anna@example.test',
  phone: '333 123 4567',
  town_code: '108033',
  court: 'Tribunale di Monza',
  case_code: 'RGE 412/2023',
  coordinates: '45.584, 9.274',
  photos: [`/photos/${'0'.repeat(32)}/full.webp`],
  official_url: 'https://portal.example.test/1',
  sale_time: '10:00',
  deadline_time: '09:00',
  outcome: { status: 'sold', sale_price_eur: 50 },
  encoding: 'utf-8',
  column_mapping: { Ampiezza: 'area_m2' },
  file_name: 'lots.csv',
  'application/octet-stream': Buffer.from(formatCsv([createRow()])),
};

/** Starts a server with one row of each kind, so that generated requests get past the lookup of their ids. */
export async function createFuzzContext() {
  const context = await createStaffContext({ role: 'admin' });
  const { url, member, readLot } = context;
  const user = await context.addUser();
  const [lot, duplicate] = await context.addLots([{}, {}]);
  await user.call(addFavourite, { params: { id: lot.id } });
  await context.importRows([createRow({ minimum_offer_eur: 900_000 })]);
  const [heldRow] = (await member.call(listHeldRows)).items;
  const body = { message: 'Vorrei una consulenza.' };
  const request = await user.call(sendContactRequest, { params: { id: randomUUID() }, body });

  const idsByResource = {
    requests: request.id,
    contact_requests: request.id,
    held_rows: heldRow.id,
    uploads: (await previewFile(member, formatCsv([createRow()]))).id,
    members: (await context.addStaff()).id,
    users: (await context.addUser()).id,
    import_runs: 1,
    sources: 1,
  };

  /** Returns a request that the operation accepts in the current state of the lot. */
  async function buildRequest({ path, parameters = [], requestBody }) {
    const { version, rounds } = await readLot(lot.id);
    const examples = {
      ...EXAMPLES,
      id: idsByResource[/(\w+)\/{id}/.exec(path)?.[1]] ?? lot.id,
      property_id: lot.id,
      lot_id: lot.id,
      duplicate_id: duplicate.id,
      reply_id: randomUUID(),
      round_id: rounds[0].id,
      held_at: heldRow.held_at,
      version,
    };
    const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    return {
      parameters: Object.fromEntries(
        parameters.map(({ name, schema }) => [name, buildExample(schema, examples, name)]),
      ),
      body: content && buildExample(content.schema, examples, contentType),
    };
  }

  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
  );
  const headersByAccess = {
    public: {},
    user: { authorization: `Bearer ${user.session.access_token}` },
    staff: member.headers,
    admin: member.headers,
  };
  return { ...context, lot, operations, headersByAccess, buildRequest };
}
