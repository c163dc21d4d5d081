// A draft is `{stepName, values, origin}`, where `origin` is the `{base, version}` it started from.
import { exceptionsAhead, joinNights } from '@naboplass/domain/schedule';
import { spaceFormSchema } from '@naboplass/domain/schemas/space';
import { now } from '../../../utils/serverClock';

export const BLANK = {
  marketplaceId: null,
  address: '',
  location: null,
  title: '',
  maxLengthCm: '',
  maxHeightCm: '',
  hasCharger: false,
  rules: '',
  accessNote: '',
  windows: [],
  openPeriods: [],
  blockedDates: [],
  priceOrePerHour: '0',
  instantBook: true,
  cancellationHours: 24,
  photos: [],
};

export const pick = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name]]));

export function draftKey({ spaceId, copyOf } = {}) {
  return copyOf ? `spaceCopy:${copyOf}` : `spaceDraft:${spaceId ?? 'new'}`;
}

const sizeText = (cm) => (cm ? `${cm} cm` : '');

/** A saved space as the form holds it. */
export const valuesOf = (space, format) => ({
  ...pick(space, Object.keys(BLANK)),
  ...exceptionsAhead(space, now()),
  windows: joinNights(space.windows),
  maxLengthCm: sizeText(space.maxLengthCm),
  maxHeightCm: sizeText(space.maxHeightCm),
  priceOrePerHour: format.money(space.priceOrePerHour).replace(/\skr$/, ''),
});

export const changedFields = (before, after) =>
  Object.keys(BLANK).filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));

/** One field as the server would get it; undefined while it is not valid. */
export function readField(values, name) {
  const schema = spaceFormSchema.fields[name];
  return schema.isValidSync(values[name]) ? schema.cast(values[name]) : undefined;
}

/**
 * Lays the form's changes over a newer version of the space. `theirs` are the fields changed
 * elsewhere, and `contested` those of them that saving would replace.
 */
export function rebase(base, values, latest) {
  const merged = { ...latest, ...pick(values, changedFields(base, values)) };
  const theirs = changedFields(base, latest);
  const contested = changedFields(latest, merged).filter((name) => theirs.includes(name));
  return { merged, theirs, contested };
}
