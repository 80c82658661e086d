import path from 'node:path';

import { getButton } from '../browser/controls';
import { choosePhoto } from '../browser/photoSteps';

export const BOTTLE_IMAGE_PATH = path.join(__dirname, 'bottle.svg');

export function importPhoto(page, buttonName = 'Import from album') {
  return choosePhoto(page, getButton(page, buttonName), BOTTLE_IMAGE_PATH);
}
