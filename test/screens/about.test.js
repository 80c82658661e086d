import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, setOnline } from '../support/renderApp';

test.each([
  ['Sources and method', 'A label gives no concentration'],
  ['Disclaimer', 'Ask a professional'],
  ['Privacy policy', 'Deleting your data'],
  ['Terms of use', 'Billing and canceling'],
])('opens %s from Settings', async (pageName, expectedHeading) => {
  await renderApp({ initialUrl: '/settings' });

  await pressControl(pageName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('names the four sources', async () => {
  await renderApp({ initialUrl: '/about/sources' });

  expect(screen.getAllByText(/^(CosIng|CIR|TFDA|MHLW)$/)).toHaveLength(4);
});

test.each([
  ['Private', 'button', 'Privacy policy'],
  ['Terms of use', 'link', 'Terms of use'],
])('opens a page offline from the "%s" %s of Onboarding', async (name, role, expectedTitle) => {
  const { device } = await renderApp({ isSignedIn: false });
  await setOnline(device, false);

  await pressControl(name, role);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('goes back to Onboarding from a page that a signed-out user opened by a link', async () => {
  await renderApp({ initialUrl: '/about/terms', isSignedIn: false });

  await pressControl('Back');

  expect(screen).toHavePathname('/onboarding');
});

test('treats an unknown page as an unknown route', async () => {
  await renderApp({ initialUrl: '/about/unknown' });

  expect(screen.getByRole('heading', { name: "This page doesn't exist" })).toBeVisible();
});
