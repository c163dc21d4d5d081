import express from 'express';
import { formatOre } from '../../../domain/format.js';
import { languageFor } from '../../../domain/product.js';
import { found } from '../../../domain/refusal.js';
import { createRouter } from '../../../server/http/router.js';
import { definePage } from '../../../server/pages/index.js';

const MARK = {
  nb: { mark: 'Testside.', notStripe: 'Dette er ikke Stripe, og ingen ekte penger flyttes.' },
  en: { mark: 'Test page.', notStripe: 'This is not Stripe, and no real money moves.' },
};

const showOnboarding = definePage(new URL('onboarding.hbs', import.meta.url), {
  nb: {
    ...MARK.nb,
    title: 'Sett opp utbetaling',
    inEarnest: 'Hos Stripe ville du nå ha bekreftet hvem du er og oppgitt kontonummeret ditt.',
    finish: 'Fullfør oppsettet',
    leave: 'Gå tilbake uten å fullføre',
  },
  en: {
    ...MARK.en,
    title: 'Set up payouts',
    inEarnest: 'At Stripe you would now confirm who you are and give your bank account number.',
    finish: 'Finish set-up',
    leave: 'Go back without finishing',
  },
});

const showDashboard = definePage(new URL('dashboard.hbs', import.meta.url), {
  nb: {
    ...MARK.nb,
    title: 'Utbetalingskonto',
    transferred: 'Overført til deg',
    inEarnest: 'Hos Stripe ser du utbetalingene til banken din og kan endre kontonummer.',
    expired: 'Lenken er brukt eller utløpt. Åpne siden på nytt fra appen.',
  },
  en: {
    ...MARK.en,
    title: 'Payout account',
    transferred: 'Transferred to you',
    inEarnest: 'At Stripe you see the payouts to your bank and can change the account number.',
    expired: 'The link is used or has expired. Open the page again from the app.',
  },
});

/** What stands in for Stripe's hosted pages. The link is the secret, so a phone may open them. */
export const standInPages = (control) =>
  createRouter()
    .get('/stand-in/onboarding/:link', async (req, res) => {
      const link = await control('openLink', { id: req.params.link });
      if (link.isValid) showOnboarding(res, languageFor(link.locale));
      else res.redirect(303, found(link.refresh_url));
    })
    .post('/stand-in/onboarding/:link', express.urlencoded(), async (req, res) => {
      const finished = req.body?.finished === 'true';
      const link = await control('leaveOnboarding', { id: req.params.link, finished });
      res.redirect(303, found(link.return_url));
    })
    .get('/stand-in/dashboard/:link', async (req, res) => {
      const { isValid, locale, transferredOre } = await control('openLink', {
        id: req.params.link,
      });
      const language = languageFor(locale);
      showDashboard(res, language, { isValid, transferred: formatOre(transferredOre, language) });
    });
