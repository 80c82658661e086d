import { calculateCropRectangle, FULL_CROP, rotateCrop } from './cropGeometry';

/**
 * @typedef {object} Photo
 * @property {string} uri A temporary copy, which edits leave unchanged.
 * @property {'camera' | 'album'} source
 * @property {{ width: number, height: number }} size In pixels, before `rotation`.
 * @property {0 | 90 | 180 | 270} rotation Clockwise degrees.
 * @property {typeof FULL_CROP} crop
 */

export const NO_EDITS = { rotation: 0, crop: FULL_CROP };

const MAX_UPLOAD_SIZE = { width: 2000, height: 2000 };
const UPLOAD_JPEG_QUALITY = 0.8;
const QUARTER_TURN = 90;
const HALF_TURN = 180;
const FULL_TURN = 360;

/** Returns the edits of `photo` after a clockwise quarter turn. */
export function rotatePhoto({ rotation, crop }) {
  return { rotation: (rotation + QUARTER_TURN) % FULL_TURN, crop: rotateCrop(crop) };
}

export function rotateSize(size, rotation) {
  return rotation % HALF_TURN === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size, bounds, maxScale = Infinity) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height, maxScale);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/**
 * Returns the arguments of the crop, resize, rotation and compression that make the upload.
 *
 * @param {Photo} photo
 */
export function calculateExportOptions(photo) {
  let unrotatedEdits = photo;
  while (unrotatedEdits.rotation !== 0) {
    unrotatedEdits = rotatePhoto(unrotatedEdits);
  }
  const { left, top, width, height } = calculateCropRectangle(unrotatedEdits.crop, photo.size);
  return {
    cropRectangle: { originX: left, originY: top, width, height },
    scaledSize: fitSize({ width, height }, MAX_UPLOAD_SIZE, 1),
    rotation: photo.rotation,
    quality: UPLOAD_JPEG_QUALITY,
  };
}
