export function ConvoyControls() {
  return null;
}
