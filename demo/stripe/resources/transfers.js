import {
  StripeRefusal,
  listOf,
  lookUp,
  positiveInteger,
  readRoutes,
  requireKroner,
  required,
  sumOf,
} from '../protocol.js';
import { ACCOUNT } from './accounts.js';
import { paidCharge } from './intents.js';

const tooLarge = (message) => new StripeRefusal('amount_too_large', message, { param: 'amount' });

export function transfers({ books, stamp }) {
  function payableAccount(params) {
    const account = lookUp(books, ACCOUNT, required(params, 'destination'), 'destination');
    if (account.state === 'active') return account;
    throw new StripeRefusal(
      'insufficient_capabilities_for_transfer',
      'The destination account needs the stripe_transfers capability.',
    );
  }

  /** The platform keeps no available balance here, so every transfer must name its charge. */
  function fundingCharge(params, amount) {
    if (!params.source_transaction) {
      throw new StripeRefusal('balance_insufficient', 'You have insufficient available funds.');
    }
    const charge = paidCharge(books, { charge: params.source_transaction });
    if (sumOf(books.all('transfer', { source_transaction: charge.id })) + amount > charge.amount) {
      throw tooLarge('Transfers must not exceed the amount of their source transaction.');
    }
    const groups = [params.transfer_group, charge.transfer_group];
    if (groups.every(Boolean) && groups[0] !== groups[1]) {
      throw new StripeRefusal('parameter_invalid', 'The source has another transfer_group.');
    }
    return charge;
  }

  function create(params) {
    const amount = positiveInteger(required(params, 'amount'), 'amount');
    requireKroner(params);
    const destination = payableAccount(params).id;
    const charge = fundingCharge(params, amount);
    const fields = stamp('tr', 'transfer', params);
    return books.put({
      ...fields,
      amount,
      amount_reversed: 0,
      currency: 'nok',
      description: params.description ?? null,
      destination,
      livemode: false,
      reversals: {
        object: 'list',
        url: `/v1/transfers/${fields.id}/reversals`,
        has_more: false,
        data: [],
      },
      reversed: false,
      source_transaction: charge.id,
      transfer_group:
        charge.transfer_group ?? params.transfer_group ?? `group_${charge.payment_intent}`,
    });
  }

  function reverse(params, id) {
    const transfer = lookUp(books, 'transfer', id);
    const left = transfer.amount - transfer.amount_reversed;
    const amount = params.amount ? positiveInteger(params.amount, 'amount') : left;
    if (left === 0 || amount > left) throw tooLarge('That is more than is left to reverse.');
    const reversal = books.put({
      ...stamp('trr', 'transfer_reversal', params),
      amount,
      currency: transfer.currency,
      transfer: id,
    });
    books.put(transfer, {
      amount_reversed: transfer.amount_reversed + amount,
      reversed: amount === left,
      reversals: { ...transfer.reversals, data: [reversal, ...transfer.reversals.data] },
    });
    return reversal;
  }

  return {
    routes: {
      'POST /v1/transfers': create,
      'POST /v1/transfers/:id/reversals': reverse,
      'GET /v1/transfers/:id/reversals': (params, id) =>
        listOf(books, 'transfer_reversal', { ...params, transfer: id }, ['transfer']),
      ...readRoutes(books, 'transfer', ['destination', 'transfer_group']),
    },
  };
}
