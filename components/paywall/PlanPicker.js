import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { calculateAnnualSavingPercent } from '../../utils/subscriptionTerms';
import { colors, outlinedSurface, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { WrappingRow } from '../WrappingRow';

const OPTION_HEIGHT = 66;

export function PlanPicker({ plansQuery, selectedPlan, disabled, onSelect }) {
  const plans = plansQuery.data;
  if (!plans) {
    return <PlansFallback plansQuery={plansQuery} />;
  }
  return (
    <View role="radiogroup" aria-label={t('premium.paywall.planGroup')} style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'annual' ? calculateAnnualSavingPercent(plans) : 0}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

function PlansFallback({ plansQuery }) {
  if (plansQuery.isFetching) {
    return (
      <Skeleton style={styles.options}>
        <SkeletonBlock height={OPTION_HEIGHT} borderRadius={radii.card} />
        <SkeletonBlock height={OPTION_HEIGHT} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  return plansQuery.isError ? (
    <RowGroup>
      <ListRow
        accessible
        icon="storefront-outline"
        tone="warning"
        title={t('premium.paywall.storeUnreachable.title')}
        subtitle={t('premium.paywall.storeUnreachable.message')}
      />
    </RowGroup>
  ) : null;
}

function PlanOption({ plan, savingPercent, isSelected, disabled, onSelect }) {
  const isTextLarge = useIsTextLarge();
  function selectPlan() {
    playSelectionHaptic();
    onSelect(plan.id);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={selectPlan}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.primaryText : colors.borderStrong}
      />
      <WrappingRow style={styles.name}>
        <AppText variant="bodyStrong">{t(`premium.plans.${plan.id}.name`)}</AppText>
        {plan.trialDayCount > 0 && (
          <Tag
            tone="primary"
            label={t('premium.paywall.trialTag', { count: plan.trialDayCount })}
          />
        )}
        {savingPercent > 0 && (
          <Tag tone="success" label={t('premium.paywall.savingTag', { percent: savingPercent })} />
        )}
        {isTextLarge && <PlanPrice plan={plan} align="left" style={styles.stackedPrice} />}
      </WrappingRow>
      {!isTextLarge && <PlanPrice plan={plan} align="right" style={styles.price} />}
    </Touchable>
  );
}

function PlanPrice({ plan, align, style }) {
  return (
    <View style={style}>
      <AppText variant="headline" align={align}>
        {plan.displayPrice}
      </AppText>
      <AppText variant="caption" align={align}>
        {t(`premium.plans.${plan.id}.period`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  option: {
    ...outlinedSurface,
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  // A wider border would move the content.
  selectedOption: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  name: { flex: 1, rowGap: spacing.xxs },
  price: { maxWidth: '45%' },
  stackedPrice: { width: '100%' },
});
