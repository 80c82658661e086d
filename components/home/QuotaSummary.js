import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatResetDate } from '../../utils/dates';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const MAX_SEGMENT_COUNT = 6;
const METER_HEIGHT = 6;

export function QuotaSummary({ accountQuery }) {
  if (accountQuery.data) {
    return <QuotaCounts account={accountQuery.data} />;
  }
  if (accountQuery.isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="62%" height={24} />
        <SkeletonBlock width="85%" height={12} />
        <SkeletonBlock width="45%" height={METER_HEIGHT} />
      </Skeleton>
    );
  }
  return (
    <>
      <AppText variant="title">{t('home.quota.unknown.title')}</AppText>
      <AppText variant="caption">{t('home.quota.unknown.message')}</AppText>
    </>
  );
}

function QuotaCounts({ account }) {
  const { limit, bonus, used, remaining, resetsAt } = account.quota;
  const total = limit + bonus;
  const date = formatResetDate(resetsAt);
  return (
    <View accessible>
      {account.plan === 'premium' && (
        <AppText variant="overline">{t('home.quota.premium')}</AppText>
      )}
      <AppText variant="title">{t('home.quota.remaining', { remaining, total })}</AppText>
      <AppText variant="caption">{t('home.quota.usage', { used, date })}</AppText>
      {bonus > 0 && <AppText variant="caption">{t('home.quota.bonus', { count: bonus })}</AppText>}
      <QuotaMeter remaining={remaining} total={total} />
    </View>
  );
}

function QuotaMeter({ remaining, total }) {
  if (total > MAX_SEGMENT_COUNT) {
    return (
      <View style={[styles.meter, styles.track]}>
        <View style={[styles.fill, { width: `${(100 * remaining) / total}%` }]} />
      </View>
    );
  }
  return (
    <View style={styles.meter}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < remaining ? styles.fill : styles.track]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  meter: {
    height: METER_HEIGHT,
    maxWidth: 176,
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  segment: { flex: 1, maxWidth: 28 },
  track: { borderRadius: radii.pill, backgroundColor: colors.primaryBorder },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
});
