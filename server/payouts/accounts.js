import { Refusal } from '../../domain/refusal.js';
import { payoutState } from './state.js';

const LOCALES = { nb: 'nb-NO', en: 'en-GB' };

const newAccount = (user) => ({
  contact_email: user.email ?? undefined,
  display_name: user.displayName,
  dashboard: 'express',
  identity: { country: 'no' },
  defaults: {
    currency: 'nok',
    locales: [LOCALES[user.language]],
    profile: { product_description: 'Renting out a private parking space' },
    responsibilities: { fees_collector: 'application', losses_collector: 'application' },
  },
  configuration: {
    recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
  },
  metadata: { userId: user.id },
});

/** Owners' Connect accounts. A failed call to Stripe throws the SDK's error. */
export function createPayoutAccounts({ db, stripe, settings, notifications }) {
  const stored = (userId) =>
    db.one(
      `select u.stripe_account_id as account_id, p.needs, coalesce(p.state, 'not_started') as state
       from users u left join payout_states p on p.user_id = u.id
       where u.id = $1`,
      [userId],
    );

  async function store(tx, userId, account, ticket) {
    const last = await tx.one('select * from payout_states where user_id = $1 for update', [
      userId,
    ]);
    if (last.ticket > ticket) return last;
    const { state, needs } = payoutState(account, last.state);
    await tx.query(
      'update payout_states set state = $2, needs = $3, ticket = $4 where user_id = $1',
      [userId, state, needs, ticket],
    );
    if (state === last.state && needs === last.needs) return last;
    await tx.query('update users set payouts_enabled = $2 where id = $1', [
      userId,
      state === 'active',
    ]);
    notifications.notify(tx, [userId], 'payouts:status', { state });
    return { state, needs };
  }

  /** Asks Stripe, keeps the answer and gives `{state, needs, accountId}`. */
  async function refresh(userId) {
    const known = await stored(userId);
    const { accountId } = known;
    if (!accountId || !stripe) return known;
    const { ticket } = await db.one(`select nextval('payout_tickets') as ticket`);
    const account = await stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.recipient'],
    });
    const { state, needs } = await db.tx((tx) => store(tx, userId, account, ticket));
    return { accountId, needs, state };
  }

  // If an answer is lost or two calls race, the spare account stays empty and is never linked to.
  async function openAccount(user) {
    const { id } = await stripe.v2.core.accounts.create(newAccount(user));
    return db.tx(async (tx) => {
      await tx.query(
        `insert into payout_states values ($1, 'details_needed', 'details', 0) on conflict do nothing`,
        [user.id],
      );
      const { stripeAccountId } = await tx.one(
        `update users set stripe_account_id = coalesce(stripe_account_id, $2) where id = $1
         returning stripe_account_id`,
        [user.id, id],
      );
      return stripeAccountId;
    });
  }

  function requireStripe() {
    if (!stripe) throw new Refusal('wrong_state', 'payments are not set up on this server');
  }

  /** A single-use link to Stripe's form. `client`, `app` or `web`, is where it leads back to. */
  async function onboardingLink(userId, client) {
    requireStripe();
    const user = await db.one('select * from users where id = $1', [userId]);
    const back = `${settings.publicUrl}/payouts/return?client=${client}&ui_locales=${user.language}`;
    const { url } = await stripe.v2.core.accountLinks.create({
      account: user.stripeAccountId ?? (await openAccount(user)),
      use_case: {
        type: 'account_onboarding',
        account_onboarding: { return_url: back, refresh_url: `${back}&expired=1` },
      },
    });
    return { url };
  }

  async function dashboardLink(userId) {
    requireStripe();
    const { state, accountId } = await stored(userId);
    if (state !== 'active' && state !== 'paused') {
      throw new Refusal('wrong_state', 'payout set-up is not finished');
    }
    const { url } = await stripe.accounts.createLoginLink(accountId);
    return { url };
  }

  return { stored, refresh, onboardingLink, dashboardLink };
}
