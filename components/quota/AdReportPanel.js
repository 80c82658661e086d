import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SheetPanel } from '../Sheet';

export function AdReportPanel({ ad, onClose }) {
  const { openUrl } = useServices();
  const openMailApp = useMutation({ mutationFn: () => openUrl(buildReportUrl(ad)) });
  return (
    <SheetPanel title={t('premium.ad.report')} onClose={onClose}>
      <AppText>{t('premium.ad.reportPrompt')}</AppText>
      {openMailApp.isError && <Notice message={t('premium.ad.noMailApp', ad)} />}
      <Button
        icon="mail-outline"
        label={t('premium.ad.writeEmail')}
        onPress={() => openMailApp.mutate()}
      />
      <Button variant="secondary" label={t('premium.ad.resume')} onPress={onClose} />
    </SheetPanel>
  );
}

function buildReportUrl(ad) {
  const subject = encodeURIComponent(t('premium.ad.reportSubject'));
  const body = encodeURIComponent(t('premium.ad.reportBody', ad));
  return `mailto:${ad.reportAddress}?subject=${subject}&body=${body}`;
}
