import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { Button } from '../Button';

export function CompareButton({ selection: { remainingCount, openComparison } }) {
  const label =
    remainingCount > 0
      ? t('history.compare.remaining', { count: remainingCount })
      : t('history.compare.confirm');
  useAnnouncement(label);
  return <Button label={label} disabled={remainingCount > 0} onPress={openComparison} />;
}
