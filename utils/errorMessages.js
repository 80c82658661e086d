import { t } from '../i18n';

/** Returns the user's wording of an error, chosen by its `code`. */
export function getErrorMessage(error) {
  return t(`errors.${error.code}`, { defaultValue: t('errors.internal_error') });
}
