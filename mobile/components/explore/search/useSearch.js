import { VEHICLE_PRESETS } from '@naboplass/domain/vehicle';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { useNow } from '../../../hooks/useNow';
import { useRemembered } from '../../../hooks/useRemembered';
import { resolveWhen } from '../../../utils/stays';

export const WALK_KM = 2;
const TOWN_KM = 5;
const MOST_RECENT = 6;

/** Without a location, the server picks the user's marketplace, else Oslo. */
export const NEAR_ME = { kind: 'me' };
export const HOME = { kind: 'home' };
const NO_FILTERS = {};
const NO_PLACES = [];

/** Where the search is: `{kind: 'me'|'home'|'place'|'area', label?, location?, radiusKm?}`. */
export const useOrigin = () => useRemembered('explore.origin', NEAR_ME);

export function useRecentPlaces() {
  const [, setOrigin] = useOrigin();
  const [recent, setRecent] = useRemembered('explore.recent', NO_PLACES);

  function choosePlace(place) {
    const { label, location } = place;
    setRecent([place, ...recent.filter((each) => each.label !== label)].slice(0, MOST_RECENT));
    setOrigin({
      kind: 'place',
      label,
      location,
      radiusKm: place.kind === 'place' ? TOWN_KM : WALK_KM,
    });
  }
  return { recent, choosePlace, forgetRecent: () => setRecent(undefined) };
}

/** The search, which is remembered between launches. `params` is what the API takes. */
export function useSearch() {
  const now = useNow();
  const { vehicle } = useChosenVehicle();
  const [origin, setOrigin] = useOrigin();
  const [when, setWhen] = useRemembered('explore.when', 'now');
  const [filters, setFilters] = useRemembered('explore.filters', NO_FILTERS);
  const [order, setOrder] = useRemembered('explore.order', 'distance');
  // `own` for the chosen vehicle, `any`, or a kind of car.
  const [size, setSize] = useRemembered('explore.size', 'own');

  const { preset, stay } = resolveWhen(when, now);
  const { lengthCm, heightCm } = (size === 'own' ? vehicle : VEHICLE_PRESETS[size]) ?? {};
  const { location, radiusKm } = origin;

  /** Lays a near miss's `change` over the search. */
  function applyChange({ start, end, radiusKm: wider, ...dropped }) {
    if (start) setWhen({ start, end });
    if (wider) setOrigin({ ...origin, radiusKm: wider });
    setFilters(Object.fromEntries(Object.entries(filters).filter(([name]) => !(name in dropped))));
  }

  return {
    params: { ...stay, ...location, radiusKm, lengthCm, heightCm, ...filters, order },
    origin,
    preset,
    stay,
    filters,
    order,
    size,
    setOrigin,
    setWhen,
    setFilters,
    setOrder,
    setSize,
    applyChange,
  };
}
