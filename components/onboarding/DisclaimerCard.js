import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';
import { WrappingRow } from '../WrappingRow';

export function DisclaimerCard({ isAccepted, onAcceptedChange }) {
  function toggleAcceptance() {
    playSelectionHaptic();
    onAcceptedChange(!isAccepted);
  }

  return (
    <View style={styles.card}>
      <AppText variant="caption" color={colors.textBody}>
        {t('common.disclaimer')}
      </AppText>
      <WrappingRow>
        <Touchable
          role="checkbox"
          aria-checked={isAccepted}
          onPress={toggleAcceptance}
          style={styles.checkbox}
        >
          <Icon
            name={isAccepted ? 'checkbox' : 'square-outline'}
            size={26}
            color={colors.primary}
          />
          <AppText variant="bodyStrong">{t('onboarding.acceptDisclaimer')}</AppText>
        </Touchable>
        <TextButton
          role="link"
          label={t('about.terms.name')}
          onPress={() => router.navigate('/about/terms')}
        />
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryBackground,
  },
  checkbox: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
