const ACTIVATION_DISTANCE = 2;

export async function choosePhoto(page, button, photoPath) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(photoPath);
}

/** `from` and `to` are `[x, y]` as fractions of the photo that Confirm Photo displays. */
export async function dragOverPhoto(page, from, to) {
  const box = await page.getByRole('img', { name: 'Your photo of the label' }).boundingBox();
  const toPagePoint = ([x, y]) => [box.x + x * box.width, box.y + y * box.height];
  const [startX, startY] = toPagePoint(from);
  await page.mouse.move(startX + ACTIVATION_DISTANCE, startY);
  await page.mouse.down();
  // The first move only activates the pan gesture, which measures its translation from there.
  await page.mouse.move(startX, startY);
  await page.mouse.move(...toPagePoint(to), { steps: 12 });
  await page.mouse.up();
}
