import createTemplateDatabase from '@aste/server/test/support/global-setup';

export default async function setUpTestRun() {
  globalThis.dropTemplateDatabase = await createTemplateDatabase();
}
