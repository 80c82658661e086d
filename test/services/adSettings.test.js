import { getAdSettings } from '../../config/ads';
import { AD_SETTINGS } from '../support/vastDocuments';

function setAdVariables({ tagUrl = '', reportAddress = '' }) {
  Object.assign(process.env, {
    EXPO_PUBLIC_AD_TAG_URL: tagUrl,
    EXPO_PUBLIC_AD_REPORT_EMAIL: reportAddress,
  });
}

test('reads the tag and the report address', () => {
  setAdVariables(AD_SETTINGS);

  expect(getAdSettings()).toEqual(AD_SETTINGS);
});

test('returns null without a tag', () => {
  setAdVariables({});

  expect(getAdSettings()).toBeNull();
});

test('refuses a tag without a report address', () => {
  setAdVariables({ tagUrl: AD_SETTINGS.tagUrl });

  expect(getAdSettings).toThrow('EXPO_PUBLIC_AD_REPORT_EMAIL');
});
