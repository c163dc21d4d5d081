import { createPayoutAccounts } from './accounts.js';
import { returnPage } from './returnPage.js';
import { payoutRoutes } from './routes.js';
import { accountWebhook } from './webhook.js';

export function createPayouts(services) {
  const accounts = createPayoutAccounts(services);
  return {
    api: payoutRoutes(services, accounts),
    open: [accountWebhook(services, accounts), returnPage()],
    refresh: accounts.refresh,
    onboardingLink: accounts.onboardingLink,
  };
}
