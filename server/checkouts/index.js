export function createCheckouts() {
  return {};
}
