/** Escapes the wildcards of LIKE, so that `%` and `_` in a user's search are literal. */
export function escapeLikePattern(text: string): string {
  return text.replaceAll(/[\\%_]/g, '\\$&');
}
