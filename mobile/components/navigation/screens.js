import bookings from '../bookings/screens';
import community from '../community/screens';
import explore from '../explore/screens';
import messaging from '../messaging/screens';
import money from '../money/screens';
import owner from '../owner/screens';
import vehicles from '../vehicles/screens';

/** Each is `{name, path, component}`; one with a `tab` icon is a tab. */
const ALL = [...explore, ...bookings, ...messaging, ...owner, ...community, ...money, ...vehicles];

export const TAB_SCREENS = ALL.filter((screen) => screen.tab);
export const STACK_SCREENS = ALL.filter((screen) => !screen.tab);
