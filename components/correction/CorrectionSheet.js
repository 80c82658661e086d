import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { ErrorNotice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { Sheet } from '../Sheet';

// The last line repeats a failure, because the notice above may be scrolled out of view.
const STATUS_MESSAGE_KEYS = {
  pending: 'result.correction.saving',
  error: 'result.correction.failed',
};

/** A `Sheet` that reports on the `correction` mutation. */
export function CorrectionSheet({ correction, overline, title, onClose, children }) {
  function closeUnlessPending() {
    // A failure is shown here, so the sheet waits for the reply.
    if (!correction.isPending) {
      onClose();
    }
  }

  return (
    <Sheet overline={overline} title={title} onClose={closeUnlessPending}>
      <OfflineBanner message={t('common.offlineBanner.editsMessage')} />
      <ErrorNotice error={correction.error} />
      {children}
      <View style={styles.status}>
        {correction.isPending && <ActivityIndicator color={colors.primaryText} />}
        <AppText variant="caption" align="center" style={styles.statusText}>
          {t(STATUS_MESSAGE_KEYS[correction.status] ?? 'result.correction.free')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
});
