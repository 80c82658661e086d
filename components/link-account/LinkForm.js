import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { NavigationBar } from '../NavigationBar';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeading } from '../PageHeading';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** The frame of one step of linking. `footer` stays above the keyboard. */
export function LinkForm({ title, subtitle, footer, children }) {
  return (
    <Screen header={<NavigationBar title={t('account.link.navigationTitle')} />} footer={footer}>
      <ScrollContent contentStyle={styles.content}>
        <PageHeading title={title} subtitle={subtitle} />
        <OfflineBanner message={t('account.link.offlineMessage')} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
