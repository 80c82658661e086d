import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { en } from './messages/en';

const i18n = new I18n({ en }, { locale: 'en' });

/** Dates are in English like the messages, and ordered as in the user's own English locale. */
export const dateLocale =
  getLocales().find(({ languageCode }) => languageCode === 'en')?.languageTag ?? 'en-GB';

export const t = i18n.t.bind(i18n);
