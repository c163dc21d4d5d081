import { isRead } from './body.js';

/** Logs writes and failures, and at the debug level reads too, by route pattern rather than URL. */
export const logRequests = (log) => (req, res, next) => {
  const began = performance.now();
  res.on('finish', () => {
    const level = isRead(req) && res.statusCode < 400 ? 'debug' : 'info';
    if (!log.isLevelEnabled(level)) return;
    const ms = Math.round(performance.now() - began);
    const { method, route, user } = req;
    log[level]({ method, route: route?.path, status: res.statusCode, ms, userId: user?.id });
  });
  next();
};
