import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { getDevelopmentDatabaseUrl, replaceDatabaseName, runOnServer, runStatement } from '../database-server.ts';
import { findFreePort, LOOPBACK_HOST } from '../network.ts';
import { prepareDatabase } from '../prepare-database.ts';

function getUnusedDatabaseUrl() {
  const name = `aste_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(process.env), name);
  onTestFinished(() => runOnServer(url, `drop database if exists ${name} with (force)`));
  return url;
}

test('a missing database is created with PostGIS', async () => {
  const url = getUnusedDatabaseUrl();

  await prepareDatabase(url);

  await expect(runStatement(url, 'select postgis_version()')).resolves.toBeUndefined();
});

test('a missing role is named, with the command that creates one', async () => {
  const url = getUnusedDatabaseUrl();

  await expect(prepareDatabase(`${url}${url.includes('?') ? '&' : '?'}user=aste_missing`)).rejects.toThrow(
    /role "aste_missing".*createuser/s,
  );
});

test('a missing server is reported with its address and without the password', async () => {
  const port = await findFreePort(LOOPBACK_HOST);

  await expect(prepareDatabase(`postgresql://aste:secret@${LOOPBACK_HOST}:${port}/aste`)).rejects.toHaveProperty(
    'message',
    `No PostgreSQL server answers at 127.0.0.1, port ${port} (ECONNREFUSED). Start one, or set DATABASE_URL in .env.`,
  );
});

test('a malformed URL is reported with the name of its setting', async () => {
  await expect(prepareDatabase('postgresql://[broken/aste')).rejects.toThrow('DATABASE_URL is invalid');
});

test('a busy port is reported with the setting that changes it', async () => {
  await using server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();

  await expect(findFreePort(LOOPBACK_HOST, port)).rejects.toThrow(new RegExp(`Port ${port} is in use.*PORT=`));
});
