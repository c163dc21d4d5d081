export function createBlocks() {
  return {};
}
