import { Command } from 'commander';
import { runAlerts } from './alerts/run-alerts.ts';
import { registerImportCommand } from './cli/import-command.ts';
import { runWithDatabase } from './cli/run-with-database.ts';
import { registerSourceCommand } from './cli/source-command.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { buildSite, mailSettingsSchema, parseSettings } from './settings.ts';
import { registerStaffCommand } from './staff/access/staff-command.ts';

const program = new Command('npm run cli --');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDatabase(async ({ db }) => {
      const migrationNames = await migrateDatabase(db);
      console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date');
    }),
  );

registerImportCommand(program);
registerSourceCommand(program);
registerStaffCommand(program);

program
  .command('alerts')
  .description('run the daily alert job now and wait for its mail')
  .action(() =>
    runWithDatabase(async (services) => {
      const settings = parseSettings(mailSettingsSchema, process.env);
      using mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
      const { sent, failed, awaitingConfirmation } = await runAlerts({
        ...services,
        mailer,
        site: buildSite(settings),
        appSecret: settings.APP_SECRET,
      });
      console.log(`Alerts: ${sent} sent, ${failed} failed, ${awaitingConfirmation} waiting for a confirmed address`);
      if (failed > 0) process.exitCode = 1;
    }),
  );

await runEntryPoint(() => program.parseAsync());
