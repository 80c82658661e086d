import { startServer } from './serverProcess';
import prepareBrowserRun from '../browser/globalSetup';

/** Seeds the database while the bundle builds. Playwright calls the returned function last. */
export default async function prepareTestRun() {
  const [stopServer] = await Promise.all([startServer(), prepareBrowserRun()]);
  return stopServer;
}
