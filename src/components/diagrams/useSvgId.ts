import { useId } from 'react';

/** Returns an id for a gradient, marker or clip path that is unique and valid in `url(#id)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
