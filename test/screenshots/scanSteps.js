import path from 'node:path';

export const BOTTLE_IMAGE_PATH = path.join(__dirname, 'bottle.svg');

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function importPhoto(page, buttonName = 'Import from album') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(BOTTLE_IMAGE_PATH);
}
