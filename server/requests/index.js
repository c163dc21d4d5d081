export function createRequests() {
  return { applyBlock() {} };
}
