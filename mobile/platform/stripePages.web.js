import { navigationRef } from '../utils/navigationRef';

const KEY = 'payouts.screens';

export const RETURN_TO = 'web';

let screensLeft = location.pathname === '/payouts' ? sessionStorage.getItem(KEY) : null;
sessionStorage.removeItem(KEY);

/** Leaves in this tab, since browsers block pop-ups. */
function leaveFor(url) {
  sessionStorage.setItem(KEY, JSON.stringify(navigationRef.getRootState()));
  location.assign(url);
}

export const openOnboarding = leaveFor;
export const openDashboard = leaveFor;

/** After the return from Stripe, puts back the screens that led here, such as a space's form. */
export function restoreScreens(navigation) {
  if (screensLeft) navigation.reset(JSON.parse(screensLeft));
  screensLeft = null;
}
