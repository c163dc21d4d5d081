import { flag, instant, parse, record, text } from '../domain/schemas/fields.js';
import { jsonBody } from '../server/http/body.js';
import { createRouter } from '../server/http/router.js';
import { onlyFromLoopback } from './loopback.js';

const SAMPLE_PHONE = '+4740000000';

const userSchema = record({ displayName: text(60).required(), payoutsEnabled: flag() });
const clockSchema = record({ now: instant().required() });

/** The /demo routes that make users and set the time. */
export function demoControls({ features, clock, sweep }, standIn) {
  return createRouter()
    .post('/demo/users', onlyFromLoopback, jsonBody, async (req, res) => {
      const { displayName, payoutsEnabled } = parse(userSchema, req.body);
      const { id } = await features.accounts.createUser({ displayName, phone: SAMPLE_PHONE });
      if (payoutsEnabled) await standIn.enablePayouts(id);
      res.status(201).json({ id, token: await features.accounts.sessions.start(id) });
    })
    .post('/demo/clock', onlyFromLoopback, jsonBody, async (req, res) => {
      clock.stopAt(parse(clockSchema, req.body).now);
      await sweep.settle();
      res.json({ now: clock.now() });
    });
}
