export function createFakeCamera() {
  return {};
}
