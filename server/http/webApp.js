import compression from 'compression';
import express from 'express';
import { isRead } from './body.js';

/** Serves the app's web build. Any path without a file extension is one of the app's own screens. */
export function serveWebApp(folder) {
  const cacheHashedFiles = (res, path) => {
    if (/[.-][0-9a-f]{32}[.@]/.test(path)) res.set('Cache-Control', 'max-age=31536000, immutable');
  };
  return express
    .Router()
    .use(compression(), express.static(folder, { setHeaders: cacheHashedFiles }))
    .use((req, res, next) => {
      const isScreen = isRead(req) && !/^\/(demo|oauth|webhooks)(\/|$)|\./.test(req.path);
      return isScreen ? res.sendFile('index.html', { root: folder }) : next();
    });
}
