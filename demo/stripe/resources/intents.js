import { newId } from '../books.js';
import {
  StripeRefusal,
  lookUp,
  positiveInteger,
  readRoutes,
  requireKroner,
  required,
} from '../protocol.js';

const LEAST_CHARGE = 300;
const GREATEST_CHARGE = 99_999_999;

const DECLINED = {
  type: 'card_error',
  code: 'card_declined',
  decline_code: 'generic_decline',
  message: 'Your card was declined.',
};

function chargeableAmount(params) {
  const amount = positiveInteger(required(params, 'amount'), 'amount');
  if (amount >= LEAST_CHARGE && amount <= GREATEST_CHARGE) return amount;
  const code = amount < LEAST_CHARGE ? 'amount_too_small' : 'amount_too_large';
  throw new StripeRefusal(code, 'Amount must be from kr3.00 to kr999,999.99', { param: 'amount' });
}

function requireOpen(intent) {
  if (intent.status !== 'succeeded' && intent.status !== 'canceled') return;
  throw new StripeRefusal(
    'payment_intent_unexpected_state',
    `This PaymentIntent has a status of ${intent.status}.`,
    { payment_intent: intent },
  );
}

export function intents({ books, webhooks, time, stamp }) {
  function create(params) {
    if (params.payment_method_types) {
      throw new StripeRefusal('parameter_unknown', 'Unknown parameter: payment_method_types');
    }
    const amount = chargeableAmount(params);
    requireKroner(params);
    if (params.customer) lookUp(books, 'customer', params.customer, 'customer');
    const fields = stamp('pi', 'payment_intent', params);
    return books.put({
      ...fields,
      amount,
      amount_received: 0,
      canceled_at: null,
      cancellation_reason: null,
      client_secret: newId(`${fields.id}_secret`),
      currency: 'nok',
      customer: params.customer ?? null,
      description: params.description ?? null,
      last_payment_error: null,
      latest_charge: null,
      livemode: false,
      next_action: null,
      status: 'requires_payment_method',
      transfer_group: params.transfer_group ?? null,
    });
  }

  function change(intent, event, changes) {
    books.put(intent, { last_payment_error: null, next_action: null, ...changes });
    webhooks.emit(`payment_intent.${event}`, intent);
  }

  function cancel(params, id) {
    const intent = lookUp(books, 'payment_intent', id);
    requireOpen(intent);
    change(intent, 'canceled', {
      status: 'canceled',
      canceled_at: time.now,
      cancellation_reason: params.cancellation_reason ?? null,
    });
    return intent;
  }

  const charge = (intent, paid) =>
    books.put({
      ...stamp('ch', 'charge', intent),
      amount: intent.amount,
      amount_captured: paid ? intent.amount : 0,
      amount_refunded: 0,
      captured: paid,
      currency: intent.currency,
      customer: intent.customer,
      disputed: false,
      failure_code: paid ? null : DECLINED.code,
      livemode: false,
      paid,
      payment_intent: intent.id,
      payment_method_details: { type: 'card', card: { brand: 'visa', last4: '4242' } },
      refunded: false,
      status: paid ? 'succeeded' : 'failed',
      transfer_group: intent.transfer_group,
    });

  const outcomes = {
    success: (intent) =>
      change(intent, 'succeeded', {
        status: 'succeeded',
        amount_received: intent.amount,
        latest_charge: charge(intent, true).id,
      }),
    decline: (intent) =>
      change(intent, 'payment_failed', {
        status: 'requires_payment_method',
        last_payment_error: DECLINED,
        latest_charge: charge(intent, false).id,
      }),
    requires_action: (intent) =>
      change(intent, 'requires_action', {
        status: 'requires_action',
        next_action: { type: 'use_stripe_sdk' },
      }),
    timeout() {},
  };

  /** What a card sheet does. An intent that is paid or cancelled stays as it is. */
  function pay({ clientSecret, outcome, webhook }) {
    const intent = books.get(clientSecret.split('_secret_')[0]);
    if (intent?.client_secret !== clientSecret) {
      throw new StripeRefusal('resource_missing', 'No such payment_intent', { status: 404 });
    }
    if (intent.status.startsWith('requires_')) {
      webhooks.sending(webhook, () => outcomes[outcome](intent));
    }
    return { id: intent.id, status: intent.status };
  }

  return {
    routes: {
      'POST /v1/payment_intents': create,
      'POST /v1/payment_intents/:id/cancel': cancel,
      ...readRoutes(books, 'payment_intent', ['customer']),
      ...readRoutes(books, 'charge', ['customer', 'payment_intent', 'transfer_group']),
    },
    controls: { pay },
  };
}

/** The successful charge that parameters name, by `charge` or by `payment_intent`. */
export function paidCharge(books, params) {
  const charge = params.charge
    ? lookUp(books, 'charge', params.charge, 'charge')
    : books.get(
        lookUp(books, 'payment_intent', required(params, 'payment_intent'), 'payment_intent')
          .latest_charge,
      );
  if (charge?.paid) return charge;
  throw new StripeRefusal('charge_not_refundable', 'There is no successful charge.');
}
