export function CruiseScreen() {
  return null;
}
