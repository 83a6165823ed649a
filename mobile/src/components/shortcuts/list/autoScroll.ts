const EDGE_ZONE_HEIGHT = 64;
/** In points per millisecond. */
const MAX_SPEED = 0.8;

export interface DragGeometry {
  /** Relative to the viewport. */
  rowTop: number;
  rowHeight: number;
  viewportHeight: number;
}

/** Return points per millisecond, negative upwards. The speed grows as the row nears an edge. */
export function getAutoScrollVelocity({ rowTop, rowHeight, viewportHeight }: DragGeometry): number {
  'worklet';
  const [topDepth, bottomDepth] = [rowTop, viewportHeight - rowTop - rowHeight].map((distance) =>
    Math.min(Math.max(1 - distance / EDGE_ZONE_HEIGHT, 0), 1),
  );
  return (bottomDepth - topDepth) * MAX_SPEED;
}
