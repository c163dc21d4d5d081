import MySpacesScreen from './MySpacesScreen';
import SpaceCalendarScreen from './calendar/SpaceCalendarScreen';
import SpaceFormScreen from './form/SpaceFormScreen';

export default [
  { name: 'MySpaces', path: 'my-spaces', tab: 'garage-variant', component: MySpacesScreen },
  { name: 'SpaceForm', path: 'space-form', component: SpaceFormScreen },
  { name: 'SpaceCalendar', path: 'my-spaces/:spaceId/calendar', component: SpaceCalendarScreen },
];
