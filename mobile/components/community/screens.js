import ProfileScreen from './ProfileScreen';

export default [
  { name: 'Profile', path: 'profile', tab: 'account-outline', component: ProfileScreen },
];
