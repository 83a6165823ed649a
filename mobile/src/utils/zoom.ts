export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's center, followed by a translation by x and y. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The image's size at scale 1. It is centered in the viewport. */
  content: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Return the largest size with the image's proportions that fits in viewport. */
export function fitSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limit the translation so that no edge of the image moves into the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { viewport, content }: ZoomBounds): Zoom {
  'worklet';
  const maxX = (content.width * scale - viewport.width) / 2;
  const maxY = (content.height * scale - viewport.height) / 2;
  return {
    scale,
    x: maxX > 0 ? clampNumber(x, -maxX, maxX) : 0,
    y: maxY > 0 ? clampNumber(y, -maxY, maxY) : 0,
  };
}

/** Multiply the scale by factor, keeping the image still at focus, a point of the viewport. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - bounds.viewport.width / 2;
  const focusY = focus.y - bounds.viewport.height / 2;
  const x = focusX - (focusX - zoom.x) * appliedFactor;
  const y = focusY - (focusY - zoom.y) * appliedFactor;
  return clampZoom({ scale, x, y }, bounds);
}
