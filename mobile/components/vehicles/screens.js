import VehiclesScreen from './VehiclesScreen';

export default [{ name: 'Vehicles', path: 'vehicles', component: VehiclesScreen }];
