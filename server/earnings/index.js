export function createEarnings() {
  return {};
}
