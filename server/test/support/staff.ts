import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { acceptInvitation, openInvitation } from '@aste/domain/api/staff/auth';
import { confirmUpload, getUpload, uploadFile } from '@aste/domain/api/staff/uploads';
import { URI } from 'otpauth';
import { createInvitationLink } from '../../src/staff/access/invitations.ts';
import { addMember } from '../../src/staff/access/members.ts';
import { createApiClient } from './api-client.ts';

const PASSWORD = 'sette chiavi nel cassetto';
const TOTP_PERIOD_MS = 30_000;

/** Accepts an invitation through the API, and returns the credentials with a `call` and a `send` that are signed in. */
export async function enrolMember({ site, now }, token, language = 'en') {
  const origin = site.public_url;
  const { call, send } = createApiClient(origin);
  const { email, totp_uri, totp_secret } = await call(openInvitation, { body: { token } });
  // Enrolment spends the current time step, so the default is the next one.
  const generateCode = (stepOffset = 1) =>
    URI.parse(totp_uri).generate({ timestamp: now().getTime() + stepOffset * TOTP_PERIOD_MS });
  const response = await send(acceptInvitation, {
    body: { token, password: PASSWORD, code: generateCode(0), language },
  });
  const headers = { origin, cookie: response.headers.get('set-cookie').split(';')[0] };
  return {
    ...createApiClient(origin, headers),
    email,
    password: PASSWORD,
    headers,
    generateCode,
    totpSecret: totp_secret,
    recoveryCodes: response.body.recovery_codes,
  };
}

export async function addStaff(
  services,
  { email = `${randomUUID()}@staff.example.test`, role = 'staff', language = 'en' } = {},
) {
  const { db, site, now } = services;
  const id = await addMember(db, { id: null, time: now() }, { email, role, language });
  const link = await createInvitationLink(db, id, site.public_url, now());
  return { id, ...(await enrolMember(services, link.split('#token=')[1], language)) };
}

export async function waitForUpload(member, { id }) {
  while (true) {
    const upload = await member.call(getUpload, { params: { id } });
    if (upload.status !== 'previewing' && upload.status !== 'importing') return upload;
    await sleep(20);
  }
}

/** Uploads a file and waits for its preview. */
export async function previewFile(member, content, { file_name = 'lots.csv', source_name = 'portal' } = {}) {
  return waitForUpload(
    member,
    await member.call(uploadFile, { querystring: { file_name, source_name }, body: Buffer.from(content) }),
  );
}

/** Confirms a previewed upload and waits for its import. */
export async function confirmFile(member, { id }) {
  return waitForUpload(member, await member.call(confirmUpload, { params: { id }, body: { should_alert: true } }));
}
