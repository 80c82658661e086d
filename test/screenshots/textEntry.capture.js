import { captureState } from './captureState';
import { getButton } from '../browser/controls';

const LIST_TEXT =
  'Aqua, Glycerin, Isopropyl Myristate, Niacinamide, Cetearyl Alcohol, Squalane, Dimethicone, Panthenol, Retinol, Tocopherol, Parfum, Linalool. ';

/** `arrangeState(page, server)` starts with `text` in the field. */
function captureTextEntry(name, text, arrangeState) {
  captureState(name, async ({ page, openApp }) => {
    const server = await openApp();
    await getButton(page, 'Type or paste the list').click();
    await page.getByRole('textbox').fill(text);
    return arrangeState(page, server);
  });
}

captureTextEntry('text-empty', '', (page) => getButton(page, 'Paste'));

captureTextEntry('text-filled', LIST_TEXT, (page) => getButton(page, 'Clear'));

captureTextEntry('text-too-long', LIST_TEXT.repeat(72), (page) => page.getByText('over the limit'));

captureTextEntry(
  'text-no-ingredients',
  'Apply to clean skin every night.',
  async (page, server) => {
    server.state.labelEntries = [];
    await getButton(page, 'Analyze').click();
    return page.getByText("We couldn't find any ingredients");
  },
);

captureTextEntry('text-offline', LIST_TEXT, async (page) => {
  await page.context().setOffline(true);
  return page.getByText('Keep typing');
});

captureTextEntry('text-discard', LIST_TEXT, async (page) => {
  await getButton(page, 'Back').click();
  return page.getByText('Discard this list?');
});
