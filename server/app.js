import { createAccounts } from './accounts/index.js';
import { createBlocks } from './blocks/index.js';
import { createBookings } from './bookings/index.js';
import { createCheckouts } from './checkouts/index.js';
import { createEarnings } from './earnings/index.js';
import { createGazetteer } from './gazetteer/index.js';
import { jsonBody } from './http/body.js';
import { answerErrors, answerUnparsable, refuseUnknownRoute } from './http/errors.js';
import { createIdempotency, exceptForUploads } from './http/idempotency.js';
import { createUserLimits } from './http/rateLimits.js';
import { logRequests } from './http/requestLog.js';
import { apiHeaders, securityHeaders } from './http/securityHeaders.js';
import { serveWebApp } from './http/webApp.js';
import { createMarketplaces } from './marketplaces/index.js';
import { createMessages } from './messages/index.js';
import { createNotifications } from './notifications/index.js';
import { createPayments } from './payments/index.js';
import { createPayouts } from './payouts/index.js';
import { createPrivacy } from './privacy/index.js';
import { createReports } from './reports/index.js';
import { createRequests } from './requests/index.js';
import { createSearch } from './search/index.js';
import { publicSettings } from './settings.js';
import { createSpaces } from './spaces/index.js';
import { createSweep } from './sweep.js';

/** In order: each is handed the services and the features before it. */
const FEATURES = {
  accounts: createAccounts,
  blocks: createBlocks,
  gazetteer: createGazetteer,
  notifications: createNotifications,
  marketplaces: createMarketplaces,
  payouts: createPayouts,
  payments: createPayments,
  messages: createMessages,
  spaces: createSpaces,
  search: createSearch,
  bookings: createBookings,
  requests: createRequests,
  earnings: createEarnings,
  checkouts: createCheckouts,
  reports: createReports,
  privacy: createPrivacy,
};

/** Where an earlier feature sets off a later one. Each is called inside the transaction. */
const hooksInto = (features) => ({
  onSessionsEnded: (tx, tokenHashes) => features.notifications.disconnect(tx, tokenHashes),
  onBlockChanged: (tx, block) => features.requests.applyBlock(tx, block),
  onMarketplaceOpened: (tx, marketplaceId) => features.spaces.pauseAllIn(tx, marketplaceId),
});

function createFeatures(services) {
  const features = {};
  const hooks = hooksInto(features);
  for (const [name, create] of Object.entries(FEATURES)) {
    features[name] = create({ ...services, ...features, hooks });
  }
  return features;
}

/**
 * A feature may bring three routers. `api` is under /api, behind sign-in, the rate limits and
 * idempotency. `direct` is under /api ahead of those, for hot reads that check the session in
 * their own query. `open` is at the root, for pages and webhooks.
 */
function mountRoutes(app, services, features, extraRoutes) {
  const { clock, log, settings, userLimits, idempotency } = services;
  const routers = (kind) => Object.values(features).flatMap((feature) => feature[kind] ?? []);
  app.disable('x-powered-by').disable('etag');
  app.set('trust proxy', settings.trustProxy);
  app.use(logRequests(log));
  app.use((req, res, next) => {
    // The app reads the product's time from here.
    res.setHeader('Date', clock.now().toUTCString());
    next();
  });
  app.use('/api', apiHeaders, routers('direct'));
  app.use('/api', features.accounts.authenticate, userLimits.middleware, jsonBody);
  app.use('/api', exceptForUploads(idempotency), routers('api'), refuseUnknownRoute);
  app.use(securityHeaders(settings));
  app.get('/healthz', apiHeaders, async (req, res) => {
    await features.search.ready();
    res.json({ status: 'ok' });
  });
  app.get('/config', apiHeaders, (req, res) => res.json(publicSettings(settings)));
  for (const router of [...routers('open'), ...extraRoutes]) app.use(router);
  if (settings.webDir) app.use(serveWebApp(settings.webDir));
  return app.use(refuseUnknownRoute, answerErrors(log));
}

/**
 * Builds the product on a migrated database. `stripe` and `mailer` may be null.
 * `attach` puts it on what `listen` gives and starts the sweep; commands do without.
 */
export function createProduct({ db, clock, stripe, mailer, settings, log }) {
  const sweep = createSweep({ clock, log });
  const userLimits = createUserLimits({ db, settings, sweep });
  const idempotency = createIdempotency({ db, clock, sweep, log });
  const services = { db, clock, stripe, mailer, settings, log, sweep, userLimits, idempotency };
  const features = createFeatures(services);
  return {
    ...services,
    features,
    attach({ httpServer, app }, extraRoutes = []) {
      httpServer.on('request', mountRoutes(app, services, features, extraRoutes));
      httpServer.on('clientError', answerUnparsable);
      features.notifications.attach(httpServer);
      sweep.start();
    },
    /** Finishes the work under way and closes the HTTP server. The database stays open. */
    async close() {
      await features.notifications.detach();
      await sweep.stop();
      for (const feature of Object.values(features)) await feature.close?.();
    },
  };
}
