// A sheet is `{pen, metre, at}`: a canvas context, the pixels in a metre, and a location's pixel.
import { brandAlpha, colors, fonts } from '../../theme';
import { paintGround, stroke } from './paintGround.web';
import { roundDistance } from './scale.web';

const lettering = (px, family, color, letterSpacing = '0px') => ({
  px,
  family,
  color,
  letterSpacing,
});

const LETTERING = {
  town: lettering(14, fonts.bold, colors.wordmark, '0.3px'),
  neighbourhood: lettering(11, fonts.semibold, colors.mapLabel, '1.2px'),
  street: lettering(11, fonts.regular, colors.mapLabel),
  house: lettering(9, fonts.regular, colors.secondary),
  ring: lettering(10, fonts.semibold, colors.brand),
};
const RING_GAP = 170;
const LEAST_METRE_FOR_NUMBERS = 1.1;

/** Gives `write`, which leaves out a text that would run into one already written. */
function createWriter({ pen }) {
  const taken = [];
  return (text, { x, y }, { px, family, color, letterSpacing }, degrees = 0) => {
    Object.assign(pen, { font: `${px}px ${family}`, letterSpacing });
    const angle = (degrees * Math.PI) / 180;
    const { width } = pen.measureText(text);
    const beads = Array.from({ length: Math.ceil(width / px) + 1 }, (_, i) => {
      const along = Math.min(i * px, width) - width / 2;
      return { x: x + along * Math.cos(angle), y: y + along * Math.sin(angle) };
    });
    if (beads.some((a) => taken.some((b) => Math.hypot(a.x - b.x, a.y - b.y) < px + 2))) return;
    taken.push(...beads);

    pen.save();
    pen.translate(x, y);
    pen.rotate(angle);
    Object.assign(pen, { fillStyle: color, textAlign: 'center', textBaseline: 'middle' });
    Object.assign(pen, { strokeStyle: colors.frost, lineWidth: 3 });
    pen.strokeText(text, 0, 0);
    pen.fillText(text, 0, 0);
    pen.restore();
  };
}

function paintRings({ pen, metre, at }, write, { from, textOf }) {
  const { x, y } = at(from);
  const stepM = roundDistance(RING_GAP / metre);
  for (const metres of [stepM, 2 * stepM, 3 * stepM]) {
    const ring = new Path2D();
    ring.arc(x, y, metres * metre, 0, 2 * Math.PI);
    pen.setLineDash([1, 5]);
    stroke(pen, ring, brandAlpha(0.55), 1.4);
    pen.setLineDash([]);
    write(textOf(metres), { x: x - metres * metre, y }, LETTERING.ring, -90);
  }
}

export function paintBackdrop(sheet, layers, rings) {
  const { streets = [], streetNames = [], places = [], addresses = [] } = layers ?? {};
  const write = createWriter(sheet);
  paintGround(sheet, { streets, places });
  if (rings) paintRings(sheet, write, rings);
  // Among named streets, a town's name would seem to mark a spot.
  const areas = places.filter(({ kind }) => kind !== 'town' || streetNames.length === 0);
  for (const { name, kind, location } of areas)
    write(kind === 'town' ? name : name.toUpperCase(), sheet.at(location), LETTERING[kind]);
  for (const { name, location, angle } of streetNames)
    write(name, sheet.at(location), LETTERING.street, angle);
  if (sheet.metre < LEAST_METRE_FOR_NUMBERS) return;
  for (const { number, location } of addresses) write(number, sheet.at(location), LETTERING.house);
}
