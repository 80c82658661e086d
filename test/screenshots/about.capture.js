import { captureState } from './captureState';

const STATES = [
  { name: 'disclaimer', aboutPage: 'disclaimer', text: 'Ask a professional' },
  { name: 'privacy', aboutPage: 'privacy', text: 'Your photos' },
  { name: 'terms', aboutPage: 'terms', text: 'What Dewcode does' },
  { name: 'sources-score', aboutPage: 'sources', text: 'The score' },
  { name: 'sources-list', aboutPage: 'sources', text: 'TFDA' },
  { name: 'sources-rules', aboutPage: 'sources', text: 'Low risk' },
  { name: 'sources-limits', aboutPage: 'sources', text: 'Pregnancy evidence is thin' },
];

for (const { name, aboutPage, text } of STATES) {
  captureState(`about-${name}`, async ({ page, openApp }) => {
    await openApp({ initialUrl: `/about/${aboutPage}`, isSignedIn: false });
    return page.getByText(text, { exact: true });
  });
}
