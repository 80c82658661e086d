import { useLocalSearchParams } from 'expo-router';

import UnknownRouteScreen from '../+not-found';
import { SourcesAndMethod } from '../../components/about/SourcesAndMethod';
import { TextSections } from '../../components/about/TextSections';
import { NavigationBar } from '../../components/NavigationBar';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { t } from '../../i18n';
import { ABOUT_PAGES } from '../../utils/aboutPages';

export default function AboutScreen() {
  const { page } = useLocalSearchParams();
  if (!ABOUT_PAGES.some((aboutPage) => aboutPage.page === page)) {
    return <UnknownRouteScreen />;
  }

  const { name, title, summary, sections } = t(`about.${page}`);
  return (
    <Screen header={<NavigationBar title={name} />}>
      <ScrollContent>
        <PageHeading title={title} subtitle={summary} />
        {page === 'sources' ? <SourcesAndMethod /> : <TextSections sections={sections} />}
      </ScrollContent>
    </Screen>
  );
}
