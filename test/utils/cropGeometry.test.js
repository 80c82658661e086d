import {
  calculateCropRectangle,
  FULL_CROP,
  MIN_CROP_FRACTION,
  moveCrop,
  resizeCrop,
  rotateCrop,
} from '../../utils/cropGeometry';

const CENTER_CROP = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test('resizeCrop moves only the named edges', () => {
  const crop = resizeCrop(FULL_CROP, ['top', 'right'], { x: -0.25, y: 0.5 });

  expect(crop).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 });
});

test("resizeCrop stops at the photo's edges", () => {
  const crop = resizeCrop(CENTER_CROP, ['bottom', 'left'], { x: -2, y: 2 });

  expect(crop).toEqual({ ...CENTER_CROP, left: 0, bottom: 1 });
});

test.each([
  [['top', 'left'], 2],
  [['bottom', 'right'], -2],
])('resizeCrop keeps the minimum size when %j cross the opposite edges', (edges, distance) => {
  const crop = resizeCrop(CENTER_CROP, edges, { x: distance, y: distance });

  expect(crop.right - crop.left).toBeCloseTo(MIN_CROP_FRACTION);
  expect(crop.bottom - crop.top).toBeCloseTo(MIN_CROP_FRACTION);
});

test("moveCrop keeps the size at the photo's edges", () => {
  expect(moveCrop(CENTER_CROP, { x: 2, y: -2 })).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('rotateCrop moves the top left area to the top right', () => {
  const crop = rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 });

  expect(crop).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
});

test('calculateCropRectangle stays in bounds when origin and size would both round up', () => {
  const crop = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  const rectangle = calculateCropRectangle(crop, { width: 101, height: 51 });

  expect(rectangle).toEqual({ left: 51, top: 26, width: 50, height: 25 });
});
