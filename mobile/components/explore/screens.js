import ExploreScreen from './ExploreScreen';

export default [{ name: 'Explore', path: '', tab: 'map-search-outline', component: ExploreScreen }];
