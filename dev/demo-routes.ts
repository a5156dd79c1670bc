import type { FastifyInstance } from 'fastify';
import { registerBaseMapRoutes } from './base-map/base-map-routes.ts';
import { registerDocumentRoutes } from './catalogue/document-routes.ts';
import { registerPhotoRoutes } from './photos/photo-routes.ts';

/** Serves the base map, and the photos and documents that demo lots link to. */
export function registerDemoRoutes(app: FastifyInstance): void {
  registerBaseMapRoutes(app);
  registerPhotoRoutes(app);
  registerDocumentRoutes(app);
}
