import helmet from 'helmet';

const STRIPE_SCRIPTS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

/** Pages may load from this server alone, and from Stripe and a tile server when those are set. */
export function securityHeaders({ publicUrl, payments, tileUrl }) {
  const stripe = (...sources) => (payments === 'stripe' ? sources : []);
  const tiles = tileUrl ? [/^https?:\/\/[^/]+/.exec(tileUrl)[0].replace('{s}', '*')] : [];
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...stripe(...STRIPE_SCRIPTS)],
        frameSrc: ["'self'", ...stripe(...STRIPE_SCRIPTS, 'https://hooks.stripe.com')],
        connectSrc: ["'self'", 'blob:', 'data:', ...stripe('https://api.stripe.com')],
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // The sign-in form ends in a redirect to the phone app, which this would stop.
        formAction: null,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    // Payout set-up opens a window that passes through Stripe and reports back to its opener.
    crossOriginOpenerPolicy: false,
    originAgentCluster: isHttps,
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: isHttps,
  });
}

/** JSON needs none of a page's headers. */
export function apiHeaders(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}
