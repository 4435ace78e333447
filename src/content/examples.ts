import { CANON_EXAMPLE } from './canon';
import type { Example } from './Example';
import { ORBITS_EXAMPLE } from './orbits';
import { PINWHEEL_EXAMPLE } from './pinwheel';
import { SPIRAL_EXAMPLE } from './spiral';

/** Ordered from the simplest to the most complex. */
export const EXAMPLES: readonly Example[] = [
  SPIRAL_EXAMPLE,
  CANON_EXAMPLE,
  PINWHEEL_EXAMPLE,
  ORBITS_EXAMPLE,
];
