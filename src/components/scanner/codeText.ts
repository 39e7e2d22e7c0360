const NO_BREAK_SPACE = '\u00A0';
const LOCATION_PATTERN = /\(bank .*\)$/;

/** Keeps "(bank 1, sensor 2)" on one line. */
export function formatCodeTitle(title: string): string {
  return title.replace(LOCATION_PATTERN, location => location.replace(/ /g, NO_BREAK_SPACE));
}

export function mentionsBank(title: string): boolean {
  return LOCATION_PATTERN.test(title);
}
