import { oneOf, parse, record } from '../../domain/schemas/fields.js';
import { requireProfile } from '../accounts/index.js';
import { createRouter } from '../http/router.js';
import { ifStripeFails, tryAgain } from './stripeFailures.js';

const onboardingSchema = record({ client: oneOf(['app', 'web']).default('app') });

export function payoutRoutes({ log }, accounts) {
  const orTryAgain = ifStripeFails(log, tryAgain);
  return createRouter()
    .get('/payouts', async (req, res) => {
      const lastKnown = async () => ({ ...(await accounts.stored(req.user.id)), stale: true });
      const status = await accounts.refresh(req.user.id).catch(ifStripeFails(log, lastKnown));
      res.json({ state: status.state, needs: status.needs, stale: status.stale ?? false });
    })
    .post('/payouts/onboarding', async (req, res) => {
      requireProfile(req.user);
      const { client } = parse(onboardingSchema, req.body);
      res.status(201).json(await accounts.onboardingLink(req.user.id, client).catch(orTryAgain));
    })
    .post('/payouts/dashboard', async (req, res) => {
      res.status(201).json(await accounts.dashboardLink(req.user.id).catch(orTryAgain));
    });
}
