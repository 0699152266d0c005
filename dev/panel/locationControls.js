export function createLocationControls() {
  return [];
}
