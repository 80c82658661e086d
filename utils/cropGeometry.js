/**
 * A crop is `{ left, top, right, bottom }`, each a fraction from 0 to 1 of the photo as it is
 * displayed. The worklets run on the UI thread during a drag.
 */

export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const MIN_CROP_FRACTION = 0.1;

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the named `edges` by `offset`, within the photo and without crossing the opposite edge. */
export function resizeCrop(crop, edges, offset) {
  'worklet';
  const movedEdges = {
    left: Math.min(crop.left + offset.x, crop.right - MIN_CROP_FRACTION),
    top: Math.min(crop.top + offset.y, crop.bottom - MIN_CROP_FRACTION),
    right: Math.max(crop.right + offset.x, crop.left + MIN_CROP_FRACTION),
    bottom: Math.max(crop.bottom + offset.y, crop.top + MIN_CROP_FRACTION),
  };
  const resizedCrop = { ...crop };
  for (const edge of edges) {
    resizedCrop[edge] = clampValue(movedEdges[edge], 0, 1);
  }
  return resizedCrop;
}

/** Moves the whole crop by `offset`, keeping its size and stopping at the photo's edges. */
export function moveCrop(crop, offset) {
  'worklet';
  const x = clampValue(offset.x, -crop.left, 1 - crop.right);
  const y = clampValue(offset.y, -crop.top, 1 - crop.bottom);
  return { left: crop.left + x, top: crop.top + y, right: crop.right + x, bottom: crop.bottom + y };
}

/** Returns the crop that covers the same content after a clockwise quarter turn of the photo. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function isFullCrop(crop) {
  return Object.keys(FULL_CROP).every((edge) => crop[edge] === FULL_CROP[edge]);
}

/** Converts `crop` to whole units of `size`. Rounding the edges keeps it within bounds. */
export function calculateCropRectangle(crop, size) {
  'worklet';
  const left = Math.round(crop.left * size.width);
  const top = Math.round(crop.top * size.height);
  return {
    left,
    top,
    width: Math.round(crop.right * size.width) - left,
    height: Math.round(crop.bottom * size.height) - top,
  };
}
