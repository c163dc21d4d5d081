import { colors } from '../../theme';

const MAIN_STREET_SIZE = 60;
// A street's line ends at its last house, short of the crossing.
const REACH_TO_CROSSING_M = 16;
const LEAST_METRE_FOR_HOUSES = 0.2;
const FRONTAGE_M = 60;
const SETTLEMENT_M = { town: 1800, neighbourhood: 600 };

/** A theme colour that lets the ground show through. */
const thinned = (color, alpha) =>
  color +
  Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');

export function stroke(pen, path, color, width, lineCap = 'round') {
  Object.assign(pen, { strokeStyle: color, lineWidth: width, lineCap, lineJoin: 'round' });
  pen.stroke(path);
}

function lengthened(points, by) {
  const beyond = (end, inner) =>
    end.add(end.subtract(inner).multiplyBy(by / (end.distanceTo(inner) || 1)));
  return [
    beyond(points[0], points[1]),
    ...points.slice(1, -1),
    beyond(points.at(-1), points.at(-2)),
  ];
}

const linesOf = ({ at, metre }, streets) =>
  streets.flatMap(({ lines }) =>
    lines.map((line) => lengthened(line.map(at), REACH_TO_CROSSING_M * metre)),
  );

/** One path through all lines, with each bend rounded by up to `radius`. */
function pathOf(lines, radius) {
  const path = new Path2D();
  const towards = (from, to) =>
    from.add(to.subtract(from).multiplyBy(Math.min(0.5, radius / from.distanceTo(to))));
  for (const points of lines) {
    path.moveTo(points[0].x, points[0].y);
    points.slice(1, -1).forEach((bend, i) => {
      const [enter, leave] = [towards(bend, points[i]), towards(bend, points[i + 2])];
      path.lineTo(enter.x, enter.y);
      path.quadraticCurveTo(bend.x, bend.y, leave.x, leave.y);
    });
    path.lineTo(points.at(-1).x, points.at(-1).y);
  }
  return path;
}

/** The built-up land along the streets, with a row of houses on each side. */
function paintBlocks({ pen, metre }, path) {
  for (const widthM of [260, 200, 140])
    stroke(pen, path, thinned(colors.mapBlock, 0.1), widthM * metre);
  if (metre > LEAST_METRE_FOR_HOUSES)
    pen.setLineDash([34, 3, 22, 3, 46, 3].map((metres) => metres * metre));
  stroke(pen, path, thinned(colors.pinRim, 0.5), FRONTAGE_M * metre, 'butt');
  pen.setLineDash([]);
}

/** Where there are no streets to show, a soft patch stands for each place. */
function paintSettlements({ pen, metre, at }, places) {
  for (const { kind, location } of places) {
    const { x, y } = at(location);
    const radius = Math.max(40, SETTLEMENT_M[kind] * metre);
    const patch = pen.createRadialGradient(x, y, radius / 3, x, y, radius);
    patch.addColorStop(0, thinned(colors.pinRim, 0.55));
    patch.addColorStop(1, thinned(colors.pinRim, 0));
    pen.fillStyle = patch;
    pen.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

export function paintGround(sheet, { streets, places }) {
  const { pen, metre } = sheet;
  if (streets.length === 0) paintSettlements(sheet, places);
  const isMain = ({ size }) => size >= MAIN_STREET_SIZE;
  const pathFor = (some) => pathOf(linesOf(sheet, some), 40 * metre);
  const [all, main] = [pathFor(streets), pathFor(streets.filter(isMain))];
  const [width, mainWidth] = [Math.max(1, 8 * metre), Math.max(2, 12 * metre)];
  const edge = Math.min(1.6, 6 * metre);

  paintBlocks(sheet, all);
  stroke(pen, all, colors.mapLand, 19 * metre);
  stroke(pen, all, colors.mapStreetEdge, width + edge);
  stroke(pen, main, thinned(colors.waiting, 0.3), mainWidth + edge);
  stroke(pen, all, colors.mapStreet, width);
  stroke(pen, main, colors.waitingTint, mainWidth);
}
