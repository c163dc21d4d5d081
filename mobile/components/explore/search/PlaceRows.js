import Row from '../../ui/Row';

const ICONS = {
  address: 'map-marker-outline',
  street: 'road-variant',
  postcode: 'mailbox-outline',
  place: 'city-variant-outline',
};

export default function PlaceRows({ places, icon, onChoose }) {
  return places.map((place, i) => (
    <Row
      key={`${place.label} ${place.location.lat}`}
      icon={icon ?? ICONS[place.kind]}
      label={place.name}
      detail={place.detail}
      last={i === places.length - 1}
      onPress={() => onChoose(place)}
    />
  ));
}
