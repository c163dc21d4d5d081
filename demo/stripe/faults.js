import { draw, seededRandom } from './chance.js';

/** For each fault: whether the call takes effect, is kept under its key, and what comes back. */
export const FAULTS = {
  none: { acts: true, kept: true },
  error: { fails: true },
  error_kept: { kept: true, fails: true },
  error_after: { acts: true, kept: true, fails: true },
  timeout_before: { silent: true },
  timeout_after: { acts: true, kept: true, silent: true },
};

export function createFaults(count) {
  let plan = { fault: 'none', only: '', times: Infinity };
  return {
    setFault({ fault = 'none', only = '', times = Infinity, rates, seed = 0 }) {
      plan = { fault, only, times, rates, random: seededRandom(seed) };
    },
    /** The fault that befalls a call such as `POST /v1/refunds`. */
    next(call) {
      if (plan.times === 0 || !call.includes(plan.only)) return FAULTS.none;
      const name = plan.rates ? (draw(plan.rates, plan.random) ?? 'none') : plan.fault;
      if (name !== 'none') {
        plan.times -= 1;
        count(name);
      }
      return FAULTS[name];
    },
  };
}
