// Sample data. The street names are Oslo's, but their courses are sketches and the house numbers
// are spread evenly along them.
import { planeAround } from '../../domain/plane.js';

/** Name, postcode, and the latitude and longitude of each bend. */
const STREETS = [
  ['Karl Johans gate', '0159', 59.9112, 10.7497, 59.9127, 10.7425, 59.9152, 10.7337],
  ['Prinsens gate', '0152', 59.9104, 10.7492, 59.9121, 10.7402],
  ['Tollbugata', '0152', 59.9095, 10.7484, 59.9112, 10.7394],
  ['Rådhusgata', '0151', 59.9085, 10.7468, 59.9106, 10.7366],
  ['Skippergata', '0154', 59.9084, 10.7464, 59.9131, 10.7502],
  ['Dronningens gate', '0154', 59.9076, 10.7436, 59.9129, 10.7482],
  ['Kirkegata', '0153', 59.9079, 10.7416, 59.9123, 10.7456],
  ['Kongens gate', '0153', 59.9083, 10.7398, 59.9126, 10.7438],
  ['Akersgata', '0180', 59.9098, 10.7374, 59.9143, 10.7422, 59.9182, 10.7452],
  ['Grensen', '0159', 59.9131, 10.7452, 59.9151, 10.7398],
  ['Grubbegata', '0179', 59.9137, 10.7436, 59.9178, 10.7478],
  ['Møllergata', '0179', 59.9131, 10.7452, 59.9158, 10.7488, 59.9196, 10.7518],
  ['Torggata', '0181', 59.9129, 10.7468, 59.9156, 10.7512, 59.9178, 10.7556],
  ['Storgata', '0182', 59.9129, 10.7482, 59.9142, 10.7532, 59.9174, 10.7592],
  ['Youngs gate', '0181', 59.9141, 10.7524, 59.9159, 10.7489],
  ['Bernt Ankers gate', '0183', 59.9151, 10.7549, 59.9171, 10.7498],
  ['Osterhaus gate', '0183', 59.9158, 10.7562, 59.9181, 10.7506],
  ['Hausmanns gate', '0182', 59.9134, 10.7612, 59.9166, 10.7577, 59.9193, 10.7516],
  ['Calmeyers gate', '0183', 59.9147, 10.7526, 59.9172, 10.7564],
  ['Brugata', '0186', 59.9143, 10.7534, 59.9135, 10.7578],
  ['Grønland', '0188', 59.9135, 10.7578, 59.9122, 10.7644],
  ['Norbygata', '0187', 59.9146, 10.7618, 59.9137, 10.7688],
  ['Urtegata', '0187', 59.9155, 10.7626, 59.9147, 10.7692],
  ['Lakkegata', '0187', 59.9132, 10.7594, 59.9188, 10.7662],
  ['Tøyengata', '0190', 59.9123, 10.7638, 59.9168, 10.7706],
  ['Trondheimsveien', '0560', 59.9177, 10.7602, 59.9204, 10.7678, 59.9248, 10.7738],
  ['Fredensborgveien', '0177', 59.9172, 10.7444, 59.9213, 10.7508],
  ['Maridalsveien', '0178', 59.9196, 10.7518, 59.9284, 10.7506],
  ['Akersveien', '0177', 59.9182, 10.7452, 59.9236, 10.7472],
  ['Ullevålsveien', '0171', 59.9182, 10.7452, 59.9248, 10.7388],
  ['Fossveien', '0551', 59.9222, 10.7554, 59.9268, 10.7548],
  ['Markveien', '0554', 59.9276, 10.7568, 59.9178, 10.7576],
  ['Thorvald Meyers gate', '0555', 59.9296, 10.7588, 59.9177, 10.7598],
  ['Toftes gate', '0552', 59.9296, 10.761, 59.9196, 10.762],
  ['Gøteborggata', '0566', 59.9243, 10.7642, 59.9284, 10.7638],
  ['Rathkes gate', '0558', 59.9202, 10.7646, 59.9243, 10.7642],
  ['Korsgata', '0551', 59.9191, 10.7552, 59.9194, 10.7622],
  ['Nordre gate', '0551', 59.9201, 10.7546, 59.9204, 10.762],
  ['Sofienberggata', '0558', 59.9221, 10.7554, 59.9226, 10.7706],
  ['Grüners gate', '0552', 59.9232, 10.7552, 59.9235, 10.7616],
  ['Helgesens gate', '0553', 59.9241, 10.7551, 59.9245, 10.7694],
  ['Seilduksgata', '0553', 59.9253, 10.7536, 59.9257, 10.7676],
  ['Schleppegrells gate', '0556', 59.9268, 10.7548, 59.9271, 10.7668],
  ['Sannergata', '0557', 59.9282, 10.7556, 59.9285, 10.7654],
];

const HOUSE_SPACING_M = 32;
const SETBACK_M = 11;

/** Pairs of points that face each other across the street, from `a` to `b`. */
function housesBetween(a, b) {
  const { toXy, toPoint } = planeAround(a);
  const { x, y } = toXy(b);
  const length = Math.hypot(x, y);
  const count = Math.round(length / HOUSE_SPACING_M);
  const setback = SETBACK_M / length;
  return Array.from({ length: count }, (_, i) => (i + 0.5) / count).flatMap((along) =>
    [-setback, setback].map((aside) =>
      toPoint({ x: x * along - y * aside, y: y * along + x * aside }),
    ),
  );
}

/** In the gazetteer's plain columns. */
export const SAMPLE_ADDRESSES = STREETS.flatMap(([street, postcode, ...degrees]) => {
  const bends = degrees.flatMap((lat, i) => (i % 2 ? [] : { lat, lon: degrees[i + 1] }));
  return bends
    .slice(1)
    .flatMap((bend, i) => housesBetween(bends[i], bend))
    .map((point, i) => ({
      street,
      number: String(i + 1),
      letter: '',
      postcode,
      post_town: 'Oslo',
      ...point,
    }));
});

/** The `address` and `location` of a space at one of the sample's addresses. */
export const placeAt = ({ street, number, lat, lon }) => ({
  address: `${street} ${number}, Oslo`,
  location: { lat, lon },
});

export const placeNamed = (street, number) =>
  placeAt(
    SAMPLE_ADDRESSES.find(
      (address) => address.street === street && address.number === String(number),
    ),
  );
