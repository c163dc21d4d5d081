import { COST } from './costs.js';
import { respellingsIn } from './spelling.js';
import { Trie } from './trie.js';

const SHORTEST_WITH_TYPO = 3;
const SHORTEST_UNFINISHED_WITH_TYPO = 5;

/** The cheapest `{cost, hasTypo}` for each node of a trie that `text` may be meant to spell. */
function nodesSpelled(trie, text, mayHaveTypo) {
  const respellings = respellingsIn(text);
  const reached = new Map();

  function walk(node, at, cost, hasTypo) {
    if (node < 0) return;
    if (at === text.length) {
      if (!(reached.get(node)?.cost <= cost)) reached.set(node, { cost, hasTypo });
      return;
    }
    walk(trie.child(node, text.charCodeAt(at)), at + 1, cost, hasTypo);
    for (const { typed, stored } of respellings[at]) {
      walk(trie.follow(node, stored), at + typed.length, cost + COST.respelling, hasTypo);
    }
    if (mayHaveTypo && !hasTypo && !/\d/.test(text[at])) walkTypos(node, at, cost + COST.typo);
  }

  /** Goes on as if the letter at `at` were extra, swapped, changed, or came after a gap. */
  function walkTypos(node, at, cost) {
    walk(node, at + 1, cost, true);
    if (at + 1 < text.length) walk(trie.follow(node, text[at + 1] + text[at]), at + 2, cost, true);
    for (let child = trie.firstChild[node]; child < trie.firstChild[node + 1]; child++) {
      walk(child, at + 1, cost, true);
      walk(child, at, cost, true);
    }
  }

  walk(0, 0, 0, false);
  return reached;
}

/** Finds entries by how their keys might be typed. */
export class Lexicon {
  /** @param {{key: string}[]} entries */
  constructor(entries) {
    this.entries = entries.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
    const keys = entries.map(({ key }) => key);
    this.trie = new Trie(keys);
    this.lengths = Uint16Array.from(keys, (key) => key.length);
  }

  /** Calls `visit(index, cost, lettersLeft)` for each entry that `text` spells or starts to. */
  search(text, { withTypo }, visit) {
    const { trie, lengths } = this;
    const mayHaveTypo = withTypo && text.length >= SHORTEST_WITH_TYPO;
    for (const [node, { cost, hasTypo }] of nodesSpelled(trie, text, mayHaveTypo)) {
      const mayContinue = !hasTypo || text.length >= SHORTEST_UNFINISHED_WITH_TYPO;
      for (let i = trie.firstKey[node]; i < trie.endKey[node]; i++) {
        const lettersLeft = lengths[i] - trie.depth[node];
        if (lettersLeft > 0 && !mayContinue) break;
        visit(i, cost, lettersLeft);
      }
    }
  }
}
