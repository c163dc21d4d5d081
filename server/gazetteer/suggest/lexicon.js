import { COST } from './costs.js';
import { respellingsFrom } from './spelling.js';

const SHORTEST_WITH_TYPO = 3;
const SHORTEST_UNFINISHED_WITH_TYPO = 5;

/**
 * Finds keys by how they might be typed. The sorted keys are walked as a trie, whose node is the
 * range `[from, to)` of the keys that share their first `depth` letters.
 */
export class Lexicon {
  /** @param {Map<string, object[]>} valuesByKey */
  constructor(valuesByKey) {
    this.keys = [...valuesByKey.keys()].sort();
    this.values = this.keys.map((key) => valuesByKey.get(key));
  }

  /** Calls `visit(value, cost, lettersLeft)` for each key that `text` spells or starts to spell. */
  search(text, { withTypo }, visit) {
    const mayHaveTypo = withTypo && text.length >= SHORTEST_WITH_TYPO;
    for (const { from, to, depth, cost, hasTypo } of this.#nodesReached(text, mayHaveTypo)) {
      const mayContinue = !hasTypo || text.length >= SHORTEST_UNFINISHED_WITH_TYPO;
      for (let i = from; i < to; i++) {
        const lettersLeft = this.keys[i].length - depth;
        if (lettersLeft > 0 && !mayContinue) break;
        for (const value of this.values[i]) visit(value, cost, lettersLeft);
      }
    }
  }

  #nodesReached(text, mayHaveTypo) {
    const reached = new Map();
    const walk = (node, at, cost, hasTypo) => {
      if (!node) return;
      if (at === text.length) {
        const id = `${node.from}:${node.depth}`;
        if (!(reached.get(id)?.cost <= cost)) reached.set(id, { ...node, cost, hasTypo });
        return;
      }
      walk(this.#follow(node, text[at]), at + 1, cost, hasTypo);
      for (const [typed, stored] of respellingsFrom(text[at])) {
        if (!text.startsWith(typed, at)) continue;
        walk(this.#follow(node, stored), at + typed.length, cost + COST.respelling, hasTypo);
      }
      if (hasTypo || !mayHaveTypo || /\d/.test(text[at])) return;
      for (const [next, nextAt] of this.#typos(node, text, at)) {
        walk(next, nextAt, cost + COST.typo, true);
      }
    };
    walk({ from: 0, to: this.keys.length, depth: 0 }, 0, 0, false);
    return reached.values();
  }

  /** Where the walk goes on if the letter at `at` is extra, swapped, changed, or follows a gap. */
  #typos(node, text, at) {
    const steps = [[node, at + 1]];
    if (at + 1 < text.length) steps.push([this.#follow(node, text[at + 1] + text[at]), at + 2]);
    let from = this.#firstFrom(node, 0);
    while (from < node.to) {
      const to = this.#firstFrom(node, this.keys[from].charCodeAt(node.depth) + 1);
      const child = { from, to, depth: node.depth + 1 };
      steps.push([child, at + 1], [child, at]);
      from = to;
    }
    return steps;
  }

  #follow(start, letters) {
    let node = start;
    for (let i = 0; i < letters.length; i++) {
      const code = letters.charCodeAt(i);
      const from = this.#firstFrom(node, code);
      if (from === node.to || this.keys[from].charCodeAt(node.depth) !== code) return null;
      node = { from, to: this.#firstFrom(node, code + 1), depth: node.depth + 1 };
    }
    return node;
  }

  /** The first of a node's keys whose next letter is `code` or later. */
  #firstFrom({ from, to, depth }, code) {
    let [low, high] = [from, to];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys[middle].charCodeAt(depth) >= code) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
