import { StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsWindowShort } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { NavigationBar } from '../NavigationBar';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeading } from '../PageHeading';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** The frame of one step of linking. `footer` stays above the keyboard. */
export function LinkForm({ title, subtitle, footer, children }) {
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useIsKeyboardVisible();
  // In a short window, the heading would push the field under the keyboard.
  const hasHeading = !(isWindowShort && isKeyboardVisible);
  return (
    <Screen header={<NavigationBar title={t('account.link.navigationTitle')} />} footer={footer}>
      <ScrollContent contentStyle={styles.content}>
        {hasHeading && <PageHeading title={title} subtitle={subtitle} />}
        <OfflineBanner message={t('account.link.offlineMessage')} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
