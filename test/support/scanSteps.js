import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, enterText, pressControl, renderApp } from './renderApp';
import { POLL_INTERVAL_MS } from '../../hooks/analyses';

const STAGE_COUNT = 4;

/** Imports a photo, which Confirm Photo displays at 300 by 400 points. */
export async function renderConfirmPhoto(options) {
  const app = await renderApp(options);
  await pressControl('Import from album');
  fireEvent(screen.getByTestId('photo-cropper'), 'layout', {
    nativeEvent: { layout: { width: 344, height: 444 } },
  });
  return { ...app, photos: app.device.services.photos };
}

export async function renderSubmittedPhoto(options) {
  const app = await renderConfirmPhoto(options);
  await pressControl('Analyze');
  return app;
}

export async function renderTextEntry(text, options) {
  const app = await renderApp(options);
  await pressControl('Type or paste the list');
  await enterText('Ingredient list', text);
  return app;
}

/** The fake server completes one stage after each poll. */
export async function pollAllStages() {
  for (let stage = 0; stage < STAGE_COUNT; stage += 1) {
    await advanceTime(POLL_INTERVAL_MS);
  }
}

export async function failLatestAnalysis(server, errorCode) {
  server.state.analyses[0].errorCode = errorCode;
  await advanceTime(POLL_INTERVAL_MS);
}

export function listIdempotencyKeys(server, operationId) {
  return server.listRequests(operationId).map(({ headers }) => headers['idempotency-key']);
}
