import type { FastifyReply } from 'fastify';

/** Sends JSON that is already serialized. The route's response schema documents it, but does not filter it. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
