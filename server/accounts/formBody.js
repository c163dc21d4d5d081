import express from 'express';

/** Reads a small form into `req.body`. A repeated field counts as absent, so every value is text. */
export const formBody = [
  express.urlencoded({ limit: 8000, parameterLimit: 20 }),
  (req, res, next) => {
    const fields = Object.entries(req.body ?? {});
    req.body = Object.fromEntries(fields.filter(([, value]) => typeof value === 'string'));
    next();
  },
];
