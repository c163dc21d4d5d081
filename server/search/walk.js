import { gapBetween, greatestGap, leastGap } from './sphere.js';
import { Row } from './table.js';

const precedes = (cost, gap, seq, other) =>
  cost !== other.cost ? cost < other.cost : gap !== other.gap ? gap < other.gap : seq < other.seq;

function insertInOrder(hits, hit) {
  let [low, high] = [0, hits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (precedes(hit.cost, hit.gap, hit.seq, hits[middle])) high = middle;
    else low = middle + 1;
  }
  for (let i = hits.length; i > low; i -= 1) hits[i] = hits[i - 1];
  hits[low] = hit;
}

/**
 * The first `limit` rows that `takes` accepts within `reach` of `origin`, as hits
 * `{cost, gap, seq, row}` in that order of keys, past the key `after`. It tries the more
 * promising side of each branch first, and leaves a node whose `best` fails `mayTake` or cannot
 * beat the last hit. Without `costOf`, every cost is 0 and the order is by distance alone.
 */
export function walk(trees, { origin, reach, limit, after, costOf, mayTake, takes }) {
  const hits = [];
  let bar = { cost: Infinity, gap: Infinity, seq: Infinity };

  function scan(table) {
    const row = new Row(table, 0);
    for (let index = 0; index < table.listings.length; index += 1) {
      row.moveTo(index);
      const gap = gapBetween(origin, row);
      if (gap > reach) continue;
      const price = costOf ? costOf(row) : 0;
      const { seq } = row;
      if (!precedes(price, gap, seq, bar)) continue;
      if (after && !precedes(after.cost, after.gap, after.seq, { cost: price, gap, seq })) continue;
      if (!takes(row)) continue;
      if (hits.length === limit) hits.pop();
      insertInOrder(hits, { cost: price, gap, seq, row: new Row(table, index) });
      if (hits.length === limit) bar = hits[limit - 1];
    }
  }

  const prospectOf = (node) => ({
    cost: costOf ? costOf(node.best) : 0,
    gap: leastGap(origin, node.box),
    seq: 0,
    node,
  });

  const wasPassed = (node) => after && !costOf && greatestGap(origin, node.box) < after.gap;

  function visit({ cost: price, gap, node }) {
    if (gap > reach || !precedes(price, gap, 0, bar)) return;
    if (wasPassed(node) || !mayTake(node.best)) return;
    if (node.table) return scan(node.table);
    const first = prospectOf(node.children[0]);
    const second = prospectOf(node.children[1]);
    const inOrder = precedes(first.cost, first.gap, 0, second);
    visit(inOrder ? first : second);
    visit(inOrder ? second : first);
  }

  for (const tree of trees) visit(prospectOf(tree));
  return hits;
}
