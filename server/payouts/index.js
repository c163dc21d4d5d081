export function createPayouts() {
  return {};
}
