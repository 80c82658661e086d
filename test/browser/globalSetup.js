import { cp } from 'node:fs/promises';

import { browserOptions, CAMERA_VIDEO_PATH, getSampleLabelPath } from './environment';

export default async function prepareBrowserRun() {
  // Chromium plays a JPEG as camera video if the file has the extension .mjpeg.
  await cp(getSampleLabelPath('night-cream.jpg'), CAMERA_VIDEO_PATH);

  // The first request builds the bundle, which would use up the first test's timeout.
  const html = await (await fetch(browserOptions.baseURL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(browserOptions.baseURL + bundlePath)).text();
}
