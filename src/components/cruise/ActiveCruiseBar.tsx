export function ActiveCruiseBar() {
  return null;
}
