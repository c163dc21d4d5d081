import { isUtf8 } from 'node:buffer';
import express from 'express';
import { Refusal, invalid } from '../../domain/refusal.js';

export const MAX_BODY_BYTES = 200_000;
export const MAX_NESTING = 8;

const nestsDeeperThan = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1)));

export function refuseDeepNesting(value) {
  if (nestsDeeperThan(value, MAX_NESTING)) throw new Refusal('too_large', 'nested too deeply');
}

export const unreadableBody = () => invalid({ body: 'unreadable' });

// Decoding would quietly replace the letters of another encoding.
function requireUtf8(req, res, bytes) {
  if (!isUtf8(bytes)) throw unreadableBody();
}

/** Its route reads the file itself, once it knows that the user may upload. */
export const isPhotoUpload = (req) => req.method === 'POST' && /^\/photos\/?$/i.test(req.path);

/** A body of another type is refused: ignored, it would let a write go ahead without its input. */
export const jsonBody = [
  express.json({ limit: MAX_BODY_BYTES, verify: requireUtf8 }),
  express.raw({ limit: MAX_BODY_BYTES, type: (req) => !isPhotoUpload(req) }),
  (req, res, next) => {
    if (Buffer.isBuffer(req.body)) {
      if (req.body.length > 0) throw unreadableBody();
      req.body = undefined;
    }
    refuseDeepNesting(req.body);
    next();
  },
];

export const isRead = (req) => req.method === 'GET' || req.method === 'HEAD';
