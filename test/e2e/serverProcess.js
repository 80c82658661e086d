import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { API_PORT, PROJECT_DIRECTORY } from '../browser/environment';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const LAUNCHER_ARGUMENTS = ['-C', SERVER_DIRECTORY, 'run', 'python', '-m', 'dev.e2e_server'];
const MAIL_LOG_PATH = path.join(PROJECT_DIRECTORY, 'test-results/e2e/mail.log');

/** Starts the API and a worker on a temporary database. Resolves to the function that stops them. */
export async function startServer() {
  const launcher = spawn('poetry', [...LAUNCHER_ARGUMENTS, 'serve', API_PORT, MAIL_LOG_PATH], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitEvent = once(launcher, 'exit');
  const [databaseUrl] = await Promise.race([
    once(createInterface({ input: launcher.stdout }), 'line'),
    exitEvent.then(([exitCode]) => {
      throw new Error(`dev.e2e_server exited with code ${exitCode} during start-up`);
    }),
  ]);
  // Playwright's worker processes inherit the environment.
  process.env.E2E_DATABASE_URL = databaseUrl;

  return async function stopServer() {
    launcher.stdin.end();
    await exitEvent;
  };
}

export function countStoredPhotos(analysisId) {
  const output = execFileSync('poetry', [...LAUNCHER_ARGUMENTS, 'count-photos', analysisId], {
    env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL },
  });
  return JSON.parse(output);
}

/** Returns the last code that the dev mailer printed for `email`, or undefined. */
export function findSignInCode(email) {
  const prefix = `Sign-in code for ${email}: `;
  const lines = readFileSync(MAIL_LOG_PATH, 'utf8').split('\n');
  return lines.findLast((line) => line.startsWith(prefix))?.slice(prefix.length);
}
