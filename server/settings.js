export const DEFAULT_SETTINGS = {
  mode: 'live',
  /** `stripe`, `standin` (the demo's), or `off`, when only free spaces can be listed. */
  payments: 'off',
  stripe: { publishableKey: null, webhookSecret: null, accountWebhookSecret: null },
  publicUrl: null,
  /** Where sign-in may return to, besides the phone app and the web app at `publicUrl`. */
  redirectUris: [],
  /** Offered in one tap on the sign-in page: `{role, name, email, password}`. */
  sampleAccounts: [],
  webDir: null,
  trustProxy: false,
  tileUrl: null,
  tileCredit: null,
  operator: { name: null, email: null },
  limits: { readsPerMinute: 1200, writesPerMinute: 240, signInsPerAddress: 300 },
};

/** What the app needs to know of this deployment, before anyone signs in. */
export const publicSettings = ({ mode, payments, stripe, tileUrl, tileCredit, operator }) => ({
  demo: mode === 'demo',
  payments,
  stripePublishableKey: stripe.publishableKey,
  tileUrl,
  tileCredit,
  operator,
});
