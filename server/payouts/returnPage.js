import { APP_SCHEME } from '../../domain/product.js';
import { createRouter } from '../http/router.js';
import { definePage, pageLanguage } from '../pages/index.js';

const APP_LINK = `${APP_SCHEME}://payouts`;

const show = definePage(new URL('return.hbs', import.meta.url), {
  nb: {
    title: 'Tilbake til appen',
    returned: 'I appen ser du om utbetalingene er klare, eller om Stripe trenger mer fra deg.',
    expired: 'Lenken er brukt eller utløpt. Åpne appen og fortsett oppsettet derfra.',
    open: 'Åpne appen',
  },
  en: {
    title: 'Back to the app',
    returned: 'The app shows whether your payouts are ready, or Stripe needs more from you.',
    expired: 'The link is used or has expired. Open the app and continue the set-up from there.',
    open: 'Open the app',
  },
});

/** Stripe returns only to HTTPS. Coming here proves nothing, so the app then asks for the state. */
export const returnPage = () =>
  createRouter().get('/payouts/return', (req, res) => {
    if (req.query.client === 'web') return res.redirect(303, '/payouts');
    const expired = Boolean(req.query.expired);
    // The button is for browsers that open an app only on a tap.
    if (!expired) res.set('Refresh', `0; url=${APP_LINK}`);
    show(res, pageLanguage(req), { appLink: APP_LINK, expired });
  });
