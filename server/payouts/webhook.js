import express from 'express';
import { found, invalid } from '../../domain/refusal.js';
import { MAX_BODY_BYTES } from '../http/body.js';
import { createRouter } from '../http/router.js';
import { ifStripeFails, tryAgain } from './stripeFailures.js';

/** A thin event only names an account. Its state is fetched, so order and repeats cannot matter. */
export function accountWebhook({ db, stripe, settings, log }, accounts) {
  function verifiedEvent(req) {
    found(stripe);
    const { accountWebhookSecret } = settings.stripe;
    try {
      return stripe.parseEventNotification(
        req.body,
        req.get('Stripe-Signature'),
        accountWebhookSecret,
      );
    } catch {
      throw invalid({ signature: 'invalid' });
    }
  }

  const rawBody = express.raw({ type: () => true, limit: MAX_BODY_BYTES });
  return createRouter().post('/webhooks/stripe-accounts', rawBody, async (req, res) => {
    const owner = await db.one('select id from users where stripe_account_id = $1', [
      verifiedEvent(req).related_object?.id ?? null,
    ]);
    if (owner) await accounts.refresh(owner.id).catch(ifStripeFails(log, tryAgain));
    res.json({ received: true });
  });
}
