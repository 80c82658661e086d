import { DeepSection } from './DeepSection';
import { IngredientSources } from './IngredientSources';
import { t } from '../../i18n';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SkeletonRows } from '../Skeleton';

/** The parts of the card that only the server has. */
export function IngredientDetails({ cardQuery }) {
  if (cardQuery.data) {
    return (
      <>
        <DeepSection card={cardQuery.data} />
        <IngredientSources card={cardQuery.data} />
      </>
    );
  }
  if (cardQuery.isFetching) {
    return <SkeletonRows rowCount={2} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('ingredient.details.title')}
        subtitle={t(
          cardQuery.isPaused ? 'ingredient.details.offline' : 'ingredient.details.failed',
        )}
        accessible
      />
    </RowGroup>
  );
}
