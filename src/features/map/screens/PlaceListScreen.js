export function PlaceListScreen() {
  return null;
}
