export function createPrivacy() {
  return {};
}
