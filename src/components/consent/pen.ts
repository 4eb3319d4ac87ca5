import type { Stroke } from '@domain';

import { PALETTES } from '@/lib/palette';

/** Black on white in both themes: the picture is a document. */
export const PEN = {
  penColor: PALETTES.light.night,
  backgroundColor: PALETTES.light['on-night'],
  minWidth: 1,
  maxWidth: 3,
  // At the default of 5 px, a small real signature falls short of the points it needs.
  minDistance: 1,
};

export interface SignaturePadProps {
  /** After each stroke: the whole drawing, as a PNG data URI and as points. */
  onDrawn: (png: string, strokes: Stroke[]) => void;
  /** The pad lost its drawing, and is blank again. */
  onWiped: () => void;
  /** True while a finger is on the pad, when the page must not scroll. A browser's canvas sees to that itself. */
  onTouching: (touching: boolean) => void;
}
