import { newId } from '../books.js';
import { StripeRefusal, lookUp, required, sumOf } from '../protocol.js';

export const ACCOUNT = 'v2.core.account';
const LINK_SECONDS = 5 * 60;

const capability = (status, code, resolution) => ({
  status,
  status_details: code ? [{ code, resolution }] : [],
});

/** The stand-in's name for where an account stands, and how Stripe tells it. */
const CAPABILITIES = {
  details_needed: capability('restricted', 'requirements_past_due', 'provide_info'),
  in_review: capability('pending', 'requirements_pending_verification', 'no_resolution'),
  active: capability('active'),
  paused: capability('restricted', 'requirements_past_due', 'provide_info'),
  rejected: capability('rejected', 'rejected_other', 'contact_stripe'),
};

const isoTime = (seconds) => new Date(seconds * 1000).toISOString();

/** A v2 reply holds its larger parts only when `include` asks for them. */
function present({ id, object, created, metadata, state, dashboard }, { include = [] }) {
  const capabilities = { stripe_balance: { stripe_transfers: CAPABILITIES[state] } };
  return {
    id,
    object,
    applied_configurations: ['recipient'],
    closed: false,
    created: isoTime(created),
    dashboard,
    livemode: false,
    metadata,
    configuration: include.includes('configuration.recipient')
      ? { recipient: { applied: true, capabilities } }
      : null,
  };
}

export function accounts({ books, webhooks, time, stamp }) {
  function create(params) {
    const { capabilities } = required(required(params, 'configuration'), 'recipient');
    if (!capabilities?.stripe_balance?.stripe_transfers?.requested) {
      throw new StripeRefusal('parameter_missing', 'Request the stripe_transfers capability.');
    }
    required(required(params, 'identity'), 'country');
    const responsibilities = required(required(params, 'defaults'), 'responsibilities');
    if (Object.values(responsibilities).some((collector) => collector !== 'application')) {
      throw new StripeRefusal('parameter_invalid', 'The application must collect fees and losses.');
    }
    const account = books.put({
      ...stamp('acct', ACCOUNT, params),
      dashboard: required(params, 'dashboard'),
      locale: params.defaults.locales?.[0],
      state: 'details_needed',
    });
    return present(account, params);
  }

  // The pages are served by the product's own demo, whose address a phone can reach.
  function newLink(account, page, fields) {
    const expiresAt = time.now + LINK_SECONDS;
    const link = { id: newId('link'), object: 'link', account: account.id, expiresAt, ...fields };
    return { ...books.put(link), url: `${account.origin}/stand-in/${page}/${link.id}` };
  }

  function createAccountLink(params) {
    const account = lookUp(books, ACCOUNT, required(params, 'account'), 'account');
    const useCase = required(params, 'use_case');
    const addresses = required(useCase, required(useCase, 'type'));
    books.put(account, { origin: new URL(required(addresses, 'refresh_url')).origin });
    const { url, expiresAt } = newLink(account, 'onboarding', addresses);
    return {
      object: 'v2.core.account_link',
      account: account.id,
      created: isoTime(time.now),
      expires_at: isoTime(expiresAt),
      livemode: false,
      url,
      use_case: useCase,
    };
  }

  function createLoginLink(params, id) {
    const account = lookUp(books, ACCOUNT, id);
    if (account.state === 'details_needed') {
      throw new StripeRefusal('account_invalid', 'The account has not completed onboarding.');
    }
    return { object: 'login_link', created: time.now, url: newLink(account, 'dashboard').url };
  }

  function setAccount({ id, state }) {
    const account = books.put(lookUp(books, ACCOUNT, id), { state });
    webhooks.emitThin(`${ACCOUNT}[configuration.recipient].capability_status_updated`, account);
  }

  /** A link opens once, and only while it is fresh. */
  function openLink({ id }) {
    const link = lookUp(books, 'link', id);
    const isValid = !link.opened && time.now < link.expiresAt;
    if (isValid) books.put(link, { opened: true });
    const paid = books.all('transfer', { destination: link.account });
    const transferredOre = sumOf(paid) - sumOf(paid.flatMap(({ reversals }) => reversals.data));
    return { ...link, isValid, locale: books.get(link.account).locale, transferredOre };
  }

  function leaveOnboarding({ id, finished }) {
    const link = lookUp(books, 'link', id);
    const mayFinish = link.opened && !link.left && books.get(link.account).state !== 'rejected';
    if (finished && mayFinish) setAccount({ id: link.account, state: 'active' });
    return books.put(link, { left: true });
  }

  return {
    routes: {
      'POST /v2/core/accounts': create,
      'GET /v2/core/accounts/:id': (params, id) => present(lookUp(books, ACCOUNT, id), params),
      'POST /v2/core/account_links': createAccountLink,
      'POST /v1/accounts/:id/login_links': createLoginLink,
    },
    controls: { setAccount, openLink, leaveOnboarding },
  };
}
