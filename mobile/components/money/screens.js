import EarningsScreen from './EarningsScreen';
import PaymentHistoryScreen from './PaymentHistoryScreen';
import PayoutsScreen from './PayoutsScreen';

export default [
  { name: 'Payouts', path: 'payouts', component: PayoutsScreen },
  { name: 'Earnings', path: 'earnings', component: EarningsScreen },
  { name: 'PaymentHistory', path: 'payments', component: PaymentHistoryScreen },
];
