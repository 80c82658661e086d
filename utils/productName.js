import { t } from '../i18n';

export function getProductName(analysis) {
  return analysis.productName || t('history.unnamedProduct');
}
