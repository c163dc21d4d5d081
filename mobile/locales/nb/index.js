import account from './account';
import bookings from './bookings';
import common from './common';
import community from './community';
import explore from './explore';
import messaging from './messaging';
import money from './money';
import owner from './owner';

export default [common, account, explore, bookings, owner, money, community, messaging];
