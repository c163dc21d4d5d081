function whatIsNeeded({ status, status_details: details }) {
  if (status === 'pending') return 'review';
  const canProvide = details.some(({ resolution }) => resolution === 'provide_info');
  return canProvide ? 'details' : 'support';
}

/** Where a Stripe account leaves its owner, given the state we last knew. */
export function payoutState(account, lastState) {
  const capability =
    account.configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers;
  if (account.closed || !capability) return { state: 'paused', needs: 'support' };
  if (capability.status === 'active') return { state: 'active', needs: null };
  const needs = whatIsNeeded(capability);
  const isSettingUp = needs !== 'support' && (lastState ?? 'details_needed') === 'details_needed';
  return { state: isSettingUp ? 'details_needed' : 'paused', needs };
}
