import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { t } from '../i18n';
import { spacing } from '../utils/theme';

export function DisclaimerFooter() {
  return (
    <AppText variant="caption" align="center" style={styles.text}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
