import MySpacesScreen from './MySpacesScreen';

export default [
  { name: 'MySpaces', path: 'my-spaces', tab: 'garage-variant', component: MySpacesScreen },
];
