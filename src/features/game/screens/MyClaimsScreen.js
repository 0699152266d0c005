export function MyClaimsScreen() {
  return null;
}
