// A street's course, guessed from the houses along it. It is for a backdrop, not for driving.
import { planeAround } from '../../../domain/plane.js';
import { sqlBox } from '../sqlBox.js';

const STRETCH_M = 90;
const MOST_STRETCHES = 40;
const SHORTEST_LINE_M = 25;
const LONGEST_GAP_M = 700;

const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
const least = (items, valueOf) => items.reduce((a, b) => (valueOf(b) < valueOf(a) ? b : a));

/** The angle of the line that fits points around the origin best. */
const mainDirection = (points) =>
  Math.atan2(
    2 * mean(points, ({ x, y }) => x * y),
    mean(points, ({ x, y }) => x * x - y * y),
  ) / 2;

function turned({ x, y }, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Splits points, in order of x, wherever `startsNew(point, run)`. */
function runsOf(points, startsNew) {
  const runs = [];
  for (const point of points) {
    if (runs.length === 0 || startsNew(point, runs.at(-1))) runs.push([]);
    runs.at(-1).push(point);
  }
  return runs;
}

/** Odd and even numbers face each other, so the street runs midway between the two sides. */
function middleOf(stretch) {
  const sides = [0, 1]
    .map((side) => stretch.filter(({ number }) => number % 2 === side))
    .filter((side) => side.length > 0);
  return { x: mean(stretch, ({ x }) => x), y: mean(sides, (side) => mean(side, ({ y }) => y)) };
}

function smoothed(line) {
  return line.map((point, i) => {
    const [before, after] = [line[i - 1], line[i + 1]];
    if (!before || !after) return point;
    const between = before.y + ((after.y - before.y) * (point.x - before.x)) / (after.x - before.x);
    return { x: point.x, y: (point.y + between) / 2 };
  });
}

function lineThrough(run, stretchM) {
  const stretches = runsOf(run, (point, [first]) => point.x - first.x > stretchM);
  const middles = smoothed(stretches.map(middleOf));
  const [start, end] = [middles[0], middles.at(-1)];
  return [{ ...start, x: run[0].x }, ...middles.slice(1, -1), { ...end, x: run.at(-1).x }];
}

function linesThrough(points) {
  const angle = mainDirection(points);
  const along = points
    .map((point) => ({ number: point.number, ...turned(point, -angle) }))
    .sort((a, b) => a.x - b.x);
  const stretchM = Math.max(STRETCH_M, (along.at(-1).x - along[0].x) / MOST_STRETCHES);
  const gapM = Math.max(LONGEST_GAP_M, 4 * stretchM);
  return runsOf(along, (point, run) => point.x - run.at(-1).x > gapM)
    .filter((run) => run.at(-1).x - run[0].x >= SHORTEST_LINE_M)
    .map((run) => lineThrough(run, stretchM).map((point) => turned(point, angle)));
}

const boundsOf = (houses) => ({
  south: least(houses, ({ lat }) => lat).lat,
  west: least(houses, ({ lon }) => lon).lon,
  north: least(houses, ({ lat }) => -lat).lat,
  east: least(houses, ({ lon }) => -lon).lon,
});

/** From `{number, lat, lon}` houses: the middlemost one, their box, and lines of `[lat, lon]`. */
export function streetShape(houses) {
  const { toXy, toPoint } = planeAround({
    lat: mean(houses, ({ lat }) => lat),
    lon: mean(houses, ({ lon }) => lon),
  });
  const points = houses.map((house) => ({ number: house.number, ...toXy(house) }));
  return {
    ...toPoint(least(points, ({ x, y }) => x * x + y * y)),
    bounds: sqlBox(boundsOf(houses)),
    lines: linesThrough(points).map((line) => line.map(toPoint).map(({ lat, lon }) => [lat, lon])),
  };
}
