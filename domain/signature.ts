export interface Stroke {
  points: readonly { x: number; y: number }[];
}

// A resting finger trembles by a few pixels, and the pad records each tremble.
const TAP_REACH_PX = 8;

const isTap = ({ points }: Stroke): boolean =>
  points.every(({ x, y }) => Math.hypot(x - points[0]!.x, y - points[0]!.y) <= TAP_REACH_PX);

/** The points that a pad recorded, without those of taps: no number of taps is a signature. */
export const countSignaturePoints = (strokes: readonly Stroke[]): number =>
  strokes.reduce((count, stroke) => count + (isTap(stroke) ? 0 : stroke.points.length), 0);
