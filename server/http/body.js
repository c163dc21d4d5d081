import express from 'express';
import { Refusal } from '../../domain/refusal.js';

export const MAX_BODY_BYTES = 200_000;
export const MAX_NESTING = 8;

export const nestsDeeperThan = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1)));

export const jsonBody = [
  express.json({ limit: MAX_BODY_BYTES }),
  (req, res, next) => {
    if (nestsDeeperThan(req.body, MAX_NESTING)) throw new Refusal('too_large', 'nested too deeply');
    next();
  },
];

export const isRead = (req) => req.method === 'GET' || req.method === 'HEAD';
