import { t } from '../i18n';

export const MAX_PRODUCT_NAME_LENGTH = 80;

export function getProductName(analysis) {
  return analysis.productName || t('history.unnamedProduct');
}
