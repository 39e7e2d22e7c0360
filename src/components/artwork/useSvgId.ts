import { useId } from 'react';

/** A unique id that is valid inside `url(#…)`. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}
