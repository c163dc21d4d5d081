import { pauseAllIn, removeByAdmin } from './edits.js';
import { photoRoutes } from './photoRoutes.js';
import { forgetOldUploads } from './photos.js';
import { spaceRoutes } from './routes.js';

export function createSpaces(services) {
  services.sweep.add('forget unused uploads', (now) => forgetOldUploads(services.db, now));
  return { api: [spaceRoutes(services), photoRoutes(services)], pauseAllIn, removeByAdmin };
}
