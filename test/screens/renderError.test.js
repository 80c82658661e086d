import { screen } from 'expo-router/testing-library';

import { AboutSection } from '../../components/settings/AboutSection';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../components/settings/AboutSection', () => ({ AboutSection: jest.fn() }));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  AboutSection.mockImplementation(() => {
    throw new Error('AboutSection failed to render');
  });
});

test('shows a message in place of a screen that throws while rendering', async () => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

test('reopens the app, still signed in, when a render error is retried', async () => {
  await renderApp({ initialUrl: '/settings' });
  AboutSection.mockReturnValue(null);

  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
