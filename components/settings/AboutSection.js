import Constants from 'expo-constants';
import { router } from 'expo-router';

import { t } from '../../i18n';
import { ABOUT_PAGES } from '../../utils/aboutPages';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { DisclaimerFooter } from '../DisclaimerFooter';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

export function AboutSection() {
  return (
    <>
      <SectionHeading title={t('account.settings.aboutHeading')} />
      <RowGroup>
        {ABOUT_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`about.${page}.name`)}
            onPress={() => router.navigate(`/about/${page}`)}
          />
        ))}
      </RowGroup>
      <DisclaimerFooter />
      <AppText variant="caption" align="center">
        {t('account.settings.version', { version: Constants.expoConfig.version })}
      </AppText>
    </>
  );
}
