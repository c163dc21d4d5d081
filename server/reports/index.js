export function createReports() {
  return {};
}
