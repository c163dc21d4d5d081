import AdminListScreen from './admin/AdminListScreen';
import AdminOverviewScreen from './admin/AdminOverviewScreen';
import MarketplaceDetailScreen from './marketplaces/MarketplaceDetailScreen';
import MarketplaceFormScreen from './marketplaces/MarketplaceFormScreen';
import MarketplacesScreen from './marketplaces/MarketplacesScreen';
import AboutScreen from './profile/AboutScreen';
import BlockedUsersScreen from './profile/BlockedUsersScreen';
import ProfileScreen from './profile/ProfileScreen';

export default [
  { name: 'Profile', path: 'profile', tab: 'account-outline', component: ProfileScreen },
  { name: 'BlockedUsers', path: 'blocked', component: BlockedUsersScreen },
  { name: 'About', path: 'about', component: AboutScreen },
  { name: 'Marketplaces', path: 'marketplaces', component: MarketplacesScreen },
  {
    name: 'MarketplaceDetail',
    path: 'marketplaces/:marketplaceId',
    component: MarketplaceDetailScreen,
  },
  { name: 'MarketplaceForm', path: 'marketplace-form', component: MarketplaceFormScreen },
  { name: 'AdminOverview', path: 'admin', component: AdminOverviewScreen },
  { name: 'AdminList', path: 'admin/:marketplaceId/:section', component: AdminListScreen },
];
