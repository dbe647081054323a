export type Size = { width: number; height: number };

/** `x` and `y` move the photo's center from the frame's, in points. */
export type Zoom = { scale: number; x: number; y: number };

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAXIMUM_SCALE = 6;

/** Scales by `factor`, keeping what is under `focus` in place. */
export function scaleZoom(
  { scale, x, y }: Zoom,
  factor: number,
  focus: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';

  const nextScale = Math.min(Math.max(scale * factor, 1), MAXIMUM_SCALE);
  const ratio = nextScale / scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale: nextScale,
    x: focusX + (x - focusX) * ratio,
    y: focusY + (y - focusY) * ratio,
  };
}

/** Stops the photo's edges at the frame's, and centers a side that fits. */
export function limitZoom(
  { scale, x, y }: Zoom,
  aspectRatio: number,
  frame: Size,
): Zoom {
  'worklet';

  const width = scale * Math.min(frame.width, frame.height * aspectRatio);
  const maximumX = Math.max(width - frame.width, 0) / 2;
  const maximumY = Math.max(width / aspectRatio - frame.height, 0) / 2;
  return {
    scale,
    x: Math.min(Math.max(x, -maximumX), maximumX),
    y: Math.min(Math.max(y, -maximumY), maximumY),
  };
}
