// A k-d tree of listings. Every node has the `box` around its listings and the `best` that they
// offer. A leaf has a `table` of them; a branch has two `children`, either side of its `cut`.
import { bestOf } from './listing.js';
import { boxAround, cornersOf } from './sphere.js';
import { tableOf } from './table.js';

const LEAF_SIZE = 96;

function divide(listings, { axis, at }) {
  const sides = [[], []];
  for (const listing of listings) sides[listing[axis] < at ? 0 : 1].push(listing);
  return sides;
}

function middleCut(box) {
  const [low, high] = cornersOf(box);
  const width = (axis) => high[axis] - low[axis];
  const axis = ['x', 'y', 'z'].reduce((a, b) => (width(b) > width(a) ? b : a));
  return { axis, at: low[axis] + width(axis) / 2 };
}

function branch(children, cut, builtSize) {
  const [first, second] = children;
  if (!first || !second) return first ?? second;
  return {
    box: boxAround([...cornersOf(first.box), ...cornersOf(second.box)]),
    best: bestOf([first.best, second.best]),
    size: first.size + second.size,
    builtSize,
    table: null,
    children,
    cut,
  };
}

function build(listings) {
  const size = listings.length;
  if (size === 0) return null;
  const box = boxAround(listings);
  if (size > LEAF_SIZE) {
    const cut = middleCut(box);
    const sides = divide(listings, cut);
    // The bays of one garage may all have the same pin, which no cut divides.
    if (sides.every((side) => side.length > 0)) return branch(sides.map(build), cut, size);
  }
  return {
    box,
    best: bestOf(listings),
    size,
    builtSize: size,
    table: tableOf(listings),
    children: null,
    cut: null,
  };
}

const listingsIn = (node) => node.table?.listings ?? node.children.flatMap(listingsIn);

/**
 * The tree with some listings taken out and others put in; null when it is empty. A node that
 * has doubled since it was built is built again, which keeps the tree shallow.
 */
export function changeTree(node, removed, added) {
  if (!node) return build(added);
  if (removed.length + added.length === 0) return node;
  if (node.table || node.size + added.length - removed.length > 2 * node.builtSize) {
    const gone = new Set(removed);
    return build([...listingsIn(node).filter((listing) => !gone.has(listing)), ...added]);
  }
  const [out, into] = [divide(removed, node.cut), divide(added, node.cut)];
  const children = node.children.map((child, side) => changeTree(child, out[side], into[side]));
  return branch(children, node.cut, node.builtSize);
}
