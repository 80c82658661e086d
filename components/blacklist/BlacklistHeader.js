import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeading } from '../PageHeading';
import { SearchField } from '../SearchField';
import { SectionHeading } from '../SectionHeading';

export function BlacklistHeader({ searchText, onSearchTextChange, hasRows }) {
  const isOffline = useIsOffline();
  return (
    <View style={styles.header}>
      <PageHeading title={t('blacklist.title')} subtitle={t('blacklist.subtitle')} />
      <OfflineBanner message={t('common.offlineBanner.editsMessage')} />
      <SearchField
        label={t('blacklist.searchLabel')}
        icon="add-circle-outline"
        value={searchText}
        onChangeText={onSearchTextChange}
        disabled={isOffline}
      />
      {hasRows && <SectionHeading title={t('blacklist.entriesHeading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
