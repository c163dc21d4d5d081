import { Router } from 'express';
import { Refusal } from '../../domain/refusal.js';
import { isId } from '../../domain/schemas/fields.js';

/** A router on which a path parameter that should be an id, and is not, answers 404. */
export function createRouter() {
  const router = Router();
  for (const name of ['id', 'userId', 'photoId', 'spaceId']) {
    router.param(name, (req, res, next, value) =>
      next(isId(value) ? undefined : new Refusal('not_found')),
    );
  }
  return router;
}
