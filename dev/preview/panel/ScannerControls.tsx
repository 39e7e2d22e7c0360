export function ScannerControls() {
  return null;
}
