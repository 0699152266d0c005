export function InfoSectionScreen() {
  return null;
}
