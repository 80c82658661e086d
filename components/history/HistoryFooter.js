import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';
import { WrappingRow } from '../WrappingRow';

/** Accounts for the scans that are older than the last row. */
export function HistoryFooter({ history }) {
  const { query, hasNextPage, hiddenCount, isDisconnected } = history;
  if (!hasNextPage) {
    return hiddenCount > 0 ? <HiddenScansLine count={hiddenCount} /> : null;
  }
  if (isDisconnected) {
    return <FooterLine message={t('history.nextPage.unavailable')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <FooterLine message={t('history.nextPage.failed')}>
        <TextButton label={t('common.tryAgain')} onPress={() => query.fetchNextPage()} />
      </FooterLine>
    );
  }
  return (
    <FooterLine message={t('history.nextPage.loading')}>
      <ActivityIndicator color={colors.primaryText} />
    </FooterLine>
  );
}

function HiddenScansLine({ count }) {
  return (
    <FooterLine message={t('history.hidden.count', { count })}>
      <TextButton
        label={t('history.hidden.action', { count })}
        onPress={() => router.navigate('/paywall')}
      />
    </FooterLine>
  );
}

function FooterLine({ message, children }) {
  return (
    <WrappingRow style={styles.line}>
      <AppText variant="caption" align="center">
        {message}
      </AppText>
      {children}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: 0,
    marginTop: spacing.md,
  },
});
