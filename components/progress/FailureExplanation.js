import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { BottleIllustration } from '../BottleIllustration';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';
import { Tag } from '../Tag';

const ILLUSTRATION_HEIGHT_RATIO = 0.17;

export function FailureExplanation({ analysis: { errorCode, inputKind } }) {
  const { height: windowHeight } = useWindowDimensions();
  const isLabelUnreadable = errorCode === 'no_ingredients' && inputKind === 'photo';
  const { title, message } = t(
    `scan.failure.${isLabelUnreadable ? 'unreadableLabel' : errorCode}`,
    {
      defaults: [{ scope: 'scan.failure.internal_error' }],
    },
  );
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.container}>
      <OfflineBanner message={t('scan.failure.offline')} />
      <View style={styles.summary}>
        <BottleIllustration size={windowHeight * ILLUSTRATION_HEIGHT_RATIO} />
        <AppText variant="title" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
        <Tag tone="success" hasDot label={t('scan.failure.refunded')} />
      </View>
      {isLabelUnreadable && (
        <RowGroup>
          <ListRow icon="scan-outline" {...t('scan.failure.tips.distance')} />
          <ListRow icon="sunny-outline" {...t('scan.failure.tips.light')} />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
