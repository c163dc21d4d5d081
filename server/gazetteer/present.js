const API_KINDS = { town: 'place', neighbourhood: 'place', postcode: 'postcode', street: 'street' };

export const houseNumber = ({ number, letter }) => `${number}${letter}`;

export function presentAddress(address) {
  const { street, postcode, town, lat, lon } = address;
  const name = `${street} ${houseNumber(address)}`;
  return {
    label: `${name}, ${town}`,
    kind: 'address',
    name,
    detail: `${postcode} ${town}`,
    location: { lat, lon },
  };
}

export function presentPlace({ kind, name, town, municipality, lat, lon }) {
  const within = kind === 'town' ? municipality : town;
  const detail = within === name && kind === 'town' ? null : within;
  return {
    label: [name, detail].filter(Boolean).join(kind === 'postcode' ? ' ' : ', '),
    kind: API_KINDS[kind],
    name,
    detail,
    location: { lat, lon },
  };
}
