export function createPayments() {
  return {};
}
