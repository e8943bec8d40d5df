/*
 * A view is `{scale, x, y}`: the page is scaled about the frame's centre and then moved. Points are
 * measured from that centre too. These run on the UI thread.
 */

export const WHOLE = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

function clamp(value, least, most) {
  "worklet";
  return Math.min(Math.max(value, least), most);
}

/** Moves a view as far as the page's edges allow. `aspect` is the page's width over its height. */
export function moveBy(view, across, down, { width, height }, aspect) {
  "worklet";
  const pageWidth = Math.min(width, height * aspect) * view.scale;
  const spareX = Math.max(0, pageWidth - width) / 2;
  const spareY = Math.max(0, pageWidth / aspect - height) / 2;
  return {
    scale: view.scale,
    x: clamp(view.x + across, -spareX, spareX),
    y: clamp(view.y + down, -spareY, spareY),
  };
}

/** Brings a view to the `wanted` scale, keeping what is under `point` in place. */
export function zoomAt(view, wanted, point, frame, aspect) {
  "worklet";
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / view.scale - 1;
  const [across, down] = [(view.x - point.x) * growth, (view.y - point.y) * growth];
  return moveBy({ scale, x: view.x, y: view.y }, across, down, frame, aspect);
}
