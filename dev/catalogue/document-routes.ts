import type { FastifyInstance } from 'fastify';

const TITLES = { notice: 'Avviso di vendita', appraisal: 'Perizia di stima', order: 'Ordinanza di vendita' };
type DocumentKind = keyof typeof TITLES;

export const DOCUMENT_KINDS = Object.keys(TITLES) as DocumentKind[];

export function getDocumentPath(kind: DocumentKind): string {
  return `/dev/documents/${kind}`;
}

/** Serves the pages that stand in for a court's documents. */
export function registerDocumentRoutes(app: FastifyInstance): void {
  for (const kind of DOCUMENT_KINDS) {
    app.get(getDocumentPath(kind), (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="it">
  <meta name="viewport" content="width=device-width">
  <meta name="color-scheme" content="light dark">
  <title>${TITLES[kind]}</title>
  <main style="font: 1rem/1.5 system-ui; max-width: 36rem; margin: 4rem auto; padding: 0 1rem">
    <h1>${TITLES[kind]}</h1>
    <p>Questo lotto è inventato. Per un lotto reale, qui si apre il documento del tribunale.</p>
    <p lang="en">This lot is invented. For a real lot, this link opens the court's document.</p>
  </main>
</html>`),
    );
  }
}
