const SWIPE_DISTANCE = 120;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function swipeRowLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
