import { t } from '../../i18n';
import { listReadEntries } from '../../utils/unreadEntries';
import { Chip } from '../Chip';
import { SectionHeading } from '../SectionHeading';
import { WrappingRow } from '../WrappingRow';

const MAX_VISIBLE_COUNT = 10;

export function FoundIngredients({ analysis }) {
  const entries = listReadEntries(analysis);
  const hiddenCount = entries.length - MAX_VISIBLE_COUNT;
  return (
    <>
      <SectionHeading title={t(`scan.progress.foundHeading.${analysis.inputKind}`)} />
      <WrappingRow>
        {entries.slice(0, MAX_VISIBLE_COUNT).map(({ position, ingredient, rawText }) => (
          <Chip key={position} label={ingredient?.inciName ?? rawText} />
        ))}
        {hiddenCount > 0 && <Chip label={t('scan.progress.moreCount', { count: hiddenCount })} />}
      </WrappingRow>
    </>
  );
}
