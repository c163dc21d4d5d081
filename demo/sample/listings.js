// Sample data: the kinds of space, hours and prices that the sample's listings are mixed from.
import { drawSpace } from './pictures.js';

const daily = (weekdays, from, until) =>
  weekdays.map((weekday) => ({ weekday, startMinute: from * 60, endMinute: until * 60 }));
const WORKDAYS = [1, 2, 3, 4, 5];

export const HOURS = {
  always: daily([0, ...WORKDAYS, 6], 0, 24),
  atWork: daily(WORKDAYS, 7, 17),
  nightsAndWeekends: [...daily(WORKDAYS, 17, 8), ...daily([6, 0], 0, 24)],
  daytime: daily([0, ...WORKDAYS, 6], 6, 23),
};

const KINDS = [
  {
    scene: 'courtyard',
    title: 'Plass i rolig bakgård',
    rules: 'Lukk porten etter deg. Ingen tomgangskjøring.',
    maxHeightCm: 240,
    accessNote: 'Portkode 2580. Plassen til venstre for sykkelskuret.',
  },
  {
    scene: 'garage',
    title: 'Oppvarmet garasjeplass',
    rules: 'Rygg inn, og hold deg innenfor strekene.',
    maxHeightCm: 200,
    maxLengthCm: 500,
    accessNote: 'Tast 1947# ved porten. Plass 14, underetasje 1.',
  },
  {
    scene: 'driveway',
    title: 'Innkjørsel rett ved trikken',
    rules: 'Ikke sperr for søppeldunkene.',
  },
  {
    scene: 'garage',
    title: 'Garasjeplass med elbillader',
    rules: 'Lading er inkludert. Ta med egen type 2-kabel.',
    maxHeightCm: 210,
    hasCharger: true,
    accessNote: 'Ring på hos vaktmester. Plass 3, ved heisen.',
  },
  {
    scene: 'carport',
    title: 'Carport under tak',
    rules: 'Ro etter klokka 23.',
    maxHeightCm: 220,
    maxLengthCm: 520,
  },
  {
    scene: 'courtyard',
    title: 'Smal plass for småbil',
    rules: 'Trangt portrom: slå inn speilene.',
    maxLengthCm: 420,
    maxHeightCm: 190,
  },
  {
    scene: 'driveway',
    title: 'Romslig uteplass, også for varebil',
    rules: 'Måkes om vinteren. Ingen tilhengere.',
  },
  {
    scene: 'carport',
    title: 'Carport med lader',
    rules: 'Heng ladekabelen på plass etter bruk.',
    maxHeightCm: 230,
    hasCharger: true,
  },
  { title: 'Gjesteplass ved inngangen', rules: 'Bruk plassen som er merket «Gjest».' },
];

const PRICES_KR = [20, 25, 15, 35, 0, 30, 18, 22, 40, 12, 28];
const SCHEDULES = [
  'always',
  'daytime',
  'always',
  'atWork',
  'always',
  'nightsAndWeekends',
  'always',
];
const CANCELLATION_HOURS = [24, 2, 12, 0, 48];

async function upload(owner, picture) {
  const form = new FormData();
  form.append('photo', new Blob([await drawSpace(picture)], { type: 'image/jpeg' }), 'sample.jpg');
  return (await owner.post('/api/photos', form)).path;
}

/** Lists the `n`th of the sample's spaces. The lists' lengths share no factor, so the mix varies. */
export async function listSpace(owner, n, fields) {
  const nth = (values) => values[n % values.length];
  const { scene, ...kind } = nth(KINDS);
  const picture = { scene, variant: n, hasCharger: kind.hasCharger };
  const photos = scene
    ? [await upload(owner, picture), await upload(owner, { ...picture, closeUp: true })]
    : [];
  return owner.post('/api/spaces', {
    ...kind,
    photos,
    priceOrePerHour: nth(PRICES_KR) * 100,
    instantBook: n % 8 !== 6,
    cancellationHours: nth(CANCELLATION_HOURS),
    windows: HOURS[nth(SCHEDULES)],
    ...fields,
  });
}
