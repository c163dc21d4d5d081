// A sheet is `{pen, size, metre, at}`: a canvas context, its size, the pixels in a metre, and the
// pixel of a location.
import { brandAlpha, colors, fonts } from '../../theme';
import { roundDistance } from './scale.web';

const MAIN_STREET_SIZE = 45;

function stroke(pen, path, color, width) {
  Object.assign(pen, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  pen.stroke(path);
}

function pathOf({ at }, streets) {
  const path = new Path2D();
  for (const line of streets.flatMap(({ lines }) => lines))
    line.map(at).forEach(({ x, y }, i) => (i ? path.lineTo(x, y) : path.moveTo(x, y)));
  return path;
}

function paintStreets(sheet, streets) {
  const { pen, metre } = sheet;
  const isMain = ({ size }) => size >= MAIN_STREET_SIZE;
  const classes = [
    [
      pathOf(
        sheet,
        streets.filter((street) => !isMain(street)),
      ),
      Math.max(1, 9 * metre),
    ],
    [pathOf(sheet, streets.filter(isMain)), Math.max(2, 14 * metre)],
  ];
  for (const [path] of classes) stroke(pen, path, colors.mapBlock, 90 * metre);
  for (const [path, width] of classes) stroke(pen, path, colors.mapStreetEdge, width + 1.5);
  for (const [path, width] of classes) stroke(pen, path, colors.mapStreet, width);
}

function write(pen, text, { x, y }, { font, color, angle = 0 }) {
  pen.save();
  pen.translate(x, y);
  pen.rotate((angle * Math.PI) / 180);
  Object.assign(pen, { font, fillStyle: color, textAlign: 'center', textBaseline: 'middle' });
  Object.assign(pen, { strokeStyle: colors.mapStreet, lineWidth: 3, lineJoin: 'round' });
  pen.strokeText(text, 0, 0);
  pen.fillText(text, 0, 0);
  pen.restore();
}

function paintRings({ pen, metre, at }, { from, textOf }) {
  const { x, y } = at(from);
  const stepM = roundDistance(150 / metre);
  for (const metres of [stepM, 2 * stepM, 3 * stepM]) {
    const ring = new Path2D();
    ring.arc(x, y, metres * metre, 0, 2 * Math.PI);
    stroke(pen, ring, brandAlpha(0.25), 1);
    const look = { font: `10px ${fonts.semibold}`, color: colors.brand };
    write(pen, textOf(metres), { x, y: y - metres * metre }, look);
  }
}

export function paintBackdrop(sheet, layers, rings) {
  const { streets = [], streetNames = [], places = [] } = layers ?? {};
  paintStreets(sheet, streets);
  if (rings) paintRings(sheet, rings);
  for (const { name, location, angle } of streetNames)
    write(sheet.pen, name, sheet.at(location), {
      font: `11px ${fonts.regular}`,
      color: colors.mapLabel,
      angle,
    });
  for (const { name, location } of places)
    write(sheet.pen, name, sheet.at(location), {
      font: `13px ${fonts.semibold}`,
      color: colors.mapLabel,
    });
}
