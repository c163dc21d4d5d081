import { oneOf, parse, record, text } from '../../domain/schemas/fields.js';
import { jsonBody } from '../../server/http/body.js';
import { createRouter } from '../../server/http/router.js';
import { onlyFromLoopback } from '../loopback.js';
import { FAULTS } from './faults.js';
import { WEBHOOK_MODES } from './webhooks.js';

const paySchema = record({
  clientSecret: text(200).required(),
  outcome: oneOf(['success', 'decline', 'timeout', 'requires_action']).required(),
  webhook: oneOf(WEBHOOK_MODES),
});
const faultSchema = record({ fault: oneOf(Object.keys(FAULTS)).required() });

/** The /demo routes that pay, make Stripe fail and read its totals. */
export const standInRoutes = (standIn) =>
  createRouter()
    .post('/demo/pay', jsonBody, async (req, res) => {
      res.json(await standIn.pay(parse(paySchema, req.body)));
    })
    .post('/demo/stripe', onlyFromLoopback, jsonBody, async (req, res) => {
      const { fault } = parse(faultSchema, req.body);
      await standIn.setFault({ fault });
      res.json({ fault });
    })
    .get('/demo/money', onlyFromLoopback, async (req, res) => res.json(await standIn.money()));
