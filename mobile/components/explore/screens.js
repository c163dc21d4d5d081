import SpaceDetailScreen from './detail/SpaceDetailScreen';
import ExploreScreen from './ExploreScreen';
import PlaceSearchScreen from './search/PlaceSearchScreen';

export default [
  { name: 'Explore', path: '', tab: 'map-search-outline', component: ExploreScreen },
  { name: 'PlaceSearch', path: 'search', component: PlaceSearchScreen },
  { name: 'SpaceDetail', path: 'spaces/:spaceId', component: SpaceDetailScreen },
];
