import { ROLES, type Member } from '@aste/domain/api/staff/members';
import { emailSchema } from '@aste/domain/credentials';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { runWithDatabase } from '../../cli/run-with-database.ts';
import type { Database } from '../../db/database.ts';
import { migrateDatabase } from '../../db/migrate.ts';
import { parseSettings, settingsSchema } from '../../settings.ts';
import type { Actor } from '../audit/record-audit.ts';
import { createInvitationLink, INVITATION_HOURS } from './invitations.ts';
import { addMember, revokeCredentials } from './members.ts';

function parseEmail(text: string): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}

/** Prints an invitation link for the member whose id `prepareMember` returns. */
function printInvitation(prepareMember: (trx: Database, actor: Actor) => Promise<string>): Promise<void> {
  const { PUBLIC_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true }), process.env);
  return runWithDatabase(async ({ db, now }) => {
    await migrateDatabase(db);
    const link = await db.transaction().execute(async (trx) => {
      const memberId = await prepareMember(trx, { id: null, time: now() });
      return createInvitationLink(trx, memberId, PUBLIC_URL, now());
    });
    console.log(`Open this link within ${INVITATION_HOURS} hours to choose a password and a second factor:\n${link}`);
  });
}

export function registerStaffCommand(program: Command): void {
  const command = program.command('staff').description('manage access to the back office');

  command
    .command('add')
    .description('add a member and print their invitation link')
    .argument('<email>', 'address of the member', parseEmail)
    .addOption(new Option('--role <role>', 'role of the member').choices(ROLES).default('admin'))
    .action((email: string, { role }: Pick<Member, 'role'>) =>
      printInvitation((trx, actor) => addMember(trx, actor, { email, role, language: 'it' })),
    );

  command
    .command('reset')
    .description("revoke a member's credentials, enable them and print a new invitation link")
    .argument('<email>', 'address of the member', parseEmail)
    .action((email: string) =>
      printInvitation(async (trx, actor) => {
        const { id } = await trx
          .updateTable('staff_member')
          .set({ is_disabled: false })
          .where('email', '=', email)
          .returning('id')
          .executeTakeFirstOrThrow(() => new Error(`No member has the address ${email}`));
        await revokeCredentials(trx, actor, id);
        return id;
      }),
    );
}
