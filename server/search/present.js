// Answers are put together from cards rendered when a space was last changed. They are kept as
// their UTF-8 bytes, one to a character, so that sending them is a plain copy.
import { presentListing } from '../spaces/present.js';
import { metresOfGap } from './sphere.js';

const jsonBytes = (value) => Buffer.from(JSON.stringify(value));

/** The start of an item's JSON, left open for the fields that depend on the search. */
export function renderCard(space) {
  const { marketplaceName, rules } = space;
  const bytes = jsonBytes(Object.assign(presentListing(space), { marketplaceName, rules }));
  return bytes.toString('latin1', 0, bytes.length - 1);
}

function renderItem({ listing, gap, amounts, miss }, viewerId) {
  const { rentOre, feeOre, totalOre } = amounts;
  return (
    `${listing.card},"distanceM":${Math.round(metresOfGap(gap))},"rentOre":${rentOre}` +
    `,"feeOre":${feeOre},"totalOre":${totalOre},"isOwn":${listing.ownerId === viewerId}` +
    (miss ? `,"miss":${JSON.stringify(miss)}}` : '}')
  );
}

export function sendPage(res, { items, nextCursor }, { viewer, centre }) {
  const rendered = items.map((item) => renderItem(item, viewer.id));
  const rest = jsonBytes({ nextCursor, centre }).toString('latin1', 1);
  const body = `{"items":[${rendered.join()}],${rest}`;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.end(body, 'latin1');
}
