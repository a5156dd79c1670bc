import { randomUUID } from 'node:crypto';
import type { Services } from '@aste/server/services';
import { DEMO_USER } from '../demo-user.ts';
import { DEMO_STAFF } from './demo-staff.ts';

const HOUR_MS = 3_600_000;

const REQUESTS = [
  { ageHours: 2, message: 'Buongiorno, è possibile visitare l’immobile di sabato? In settimana lavoro fuori città.' },
  { ageHours: 27, message: 'La perizia parla di una veranda non autorizzata. Si può sanare, e con quale spesa?' },
  {
    ageHours: 96,
    message: 'È la mia prima asta. Posso partecipare se mi serve un mutuo?',
    reply:
      'Sì. Chiedi alla banca una delibera prima di presentare l’offerta: se poi non versi il saldo, perdi la cauzione.',
  },
];

/** Gives the demo user requests about their favourites, unless any request exists. */
export async function addDemoRequests({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  if (await db.selectFrom('contact_request').select('id').limit(1).executeTakeFirst()) return;
  const member = await db
    .selectFrom('staff_member')
    .select('id')
    .where('email', '=', DEMO_STAFF.email)
    .executeTakeFirstOrThrow();
  const favourites = await db
    .selectFrom('favourite')
    .innerJoin('account', 'account.id', 'user_id')
    .select(['user_id', 'property_id', 'phone'])
    .where('email', '=', DEMO_USER.email)
    .execute();

  for (const [index, { ageHours, message, reply }] of REQUESTS.slice(0, favourites.length).entries()) {
    const request = {
      ...favourites[index],
      id: randomUUID(),
      message,
      created_at: new Date(now().getTime() - ageHours * HOUR_MS),
    };
    await db
      .insertInto('contact_request')
      .values(reply ? { ...request, status: 'answered', assignee_id: member.id } : request)
      .execute();
    if (!reply) continue;
    await db
      .insertInto('contact_reply')
      .values({
        id: randomUUID(),
        request_id: request.id,
        staff_id: member.id,
        message: reply,
        created_at: new Date(request.created_at.getTime() + HOUR_MS),
      })
      .execute();
  }
}
