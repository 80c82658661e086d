import { calculateExportOptions, NO_EDITS } from '../../utils/photoEdits';

const TOP_LEFT_CROP = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 1000, height: 8000 },
    { width: 250, height: 2000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 2000, height: 1 },
  ],
])('exports a photo of %j at %j', (size, expectedSize) => {
  expect(calculateExportOptions({ size, ...NO_EDITS }).scaledSize).toEqual(expectedSize);
});

test.each([
  [0, { originX: 0, originY: 0, width: 200, height: 200 }],
  [90, { originX: 0, originY: 400, width: 100, height: 400 }],
  [180, { originX: 200, originY: 600, width: 200, height: 200 }],
  [270, { originX: 300, originY: 0, width: 100, height: 400 }],
])('maps a crop at rotation %i to pixels of the unrotated photo', (rotation, expectedRectangle) => {
  const photo = { size: { width: 400, height: 800 }, rotation, crop: TOP_LEFT_CROP };

  expect(calculateExportOptions(photo).cropRectangle).toEqual(expectedRectangle);
});

test('keeps the full resolution of a crop under 2000 px', () => {
  const photo = { size: { width: 3000, height: 4000 }, rotation: 0, crop: TOP_LEFT_CROP };

  expect(calculateExportOptions(photo).scaledSize).toEqual({ width: 1500, height: 1000 });
});
