export function createCameraControls() {
  return [];
}
