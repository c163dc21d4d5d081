import { useVehiclesQuery } from '../store/accountApi';
import { useRemembered } from './useRemembered';

const NONE = [];

/** The vehicle that searches and bookings are for: the last one chosen, else the first. */
export function useChosenVehicle() {
  const { data: vehicles = NONE, isLoading } = useVehiclesQuery();
  const [chosenId, chooseVehicle] = useRemembered('vehicleId');
  const vehicle = vehicles.find(({ id }) => id === chosenId) ?? vehicles[0];
  return { vehicle, vehicles, chooseVehicle, isLoading };
}
