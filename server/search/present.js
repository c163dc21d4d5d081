// Answers are put together from cards rendered when a space was last changed. They are kept as
// their UTF-8 bytes, one to a character, so that sending them is a plain copy.
import { presentListing } from '../spaces/present.js';
import { metresOfGap } from './sphere.js';

const jsonBytes = (value) => Buffer.from(JSON.stringify(value));

/** An item's JSON, owner first, left open for the fields that depend on the search. */
export function renderCard(space) {
  const { ownerId, marketplaceName, rules } = space;
  const bytes = jsonBytes(
    Object.assign({ ownerId }, presentListing(space), { marketplaceName, rules }),
  );
  return bytes.toString('latin1', 0, bytes.length - 1);
}

function renderItem({ row: { card }, gap, amounts, miss }, ownCardStart) {
  const { rentOre, feeOre, totalOre } = amounts;
  return (
    `${card},"distanceM":${Math.round(metresOfGap(gap))},"rentOre":${rentOre}` +
    `,"feeOre":${feeOre},"totalOre":${totalOre},"isOwn":${card.startsWith(ownCardStart)}` +
    (miss ? `,"miss":${JSON.stringify(miss)}}` : '}')
  );
}

export function sendPage(res, { items, nextCursor }, { viewer, centre }) {
  const ownCardStart = `{"ownerId":"${viewer.id}"`;
  // Adding strings, unlike joining them, copies nothing until they are sent.
  let body = '{"items":[';
  items.forEach((item, i) => (body += (i > 0 ? ',' : '') + renderItem(item, ownCardStart)));
  body += `],${jsonBytes({ nextCursor, centre }).toString('latin1', 1)}`;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.end(body, 'latin1');
}
