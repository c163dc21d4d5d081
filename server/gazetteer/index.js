export function createGazetteer() {
  return {};
}
