/**
 * A trie over sorted keys, in flat arrays. Node 0 is the root. The keys below a node are
 * `[firstKey, endKey)`, and its children are the nodes `[firstChild[node], firstChild[node + 1])`.
 */
export class Trie {
  constructor(keys) {
    const nodes = { letter: [0], depth: [0], firstKey: [0], endKey: [keys.length], firstChild: [] };
    for (let node = 0; node < nodes.letter.length; node++) {
      nodes.firstChild.push(nodes.letter.length);
      const depth = nodes.depth[node];
      let previous = null;
      for (let key = nodes.firstKey[node]; key < nodes.endKey[node]; key++) {
        if (keys[key].length === depth) continue;
        const letter = keys[key].charCodeAt(depth);
        if (letter !== previous) {
          nodes.letter.push(letter);
          nodes.depth.push(depth + 1);
          nodes.firstKey.push(key);
          previous = letter;
        }
        nodes.endKey[nodes.letter.length - 1] = key + 1;
      }
    }
    nodes.firstChild.push(nodes.letter.length);
    for (const [name, values] of Object.entries(nodes)) this[name] = Int32Array.from(values);
  }

  /** The node one letter below `node`, or -1. */
  child(node, letter) {
    for (let child = this.firstChild[node]; child < this.firstChild[node + 1]; child++) {
      if (this.letter[child] === letter) return child;
    }
    return -1;
  }

  /** The node that `text` leads to from `start`, or -1. */
  follow(start, text) {
    let node = start;
    for (let i = 0; i < text.length && node >= 0; i++) node = this.child(node, text.charCodeAt(i));
    return node;
  }
}
