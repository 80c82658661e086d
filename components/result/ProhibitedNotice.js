import { StatusCard } from './StatusCard';
import { t } from '../../i18n';
import { openIngredientCard } from '../../utils/navigation';
import { describeProhibition } from '../../utils/resultDescriptions';
import { joinSentences } from '../../utils/textFormat';
import { ListRow } from '../ListRow';

export function ProhibitedNotice({ entries }) {
  const title = t('result.prohibited.title', { count: entries.length });
  return (
    <StatusCard tone="danger" icon="warning" title={title}>
      {entries.map(({ ingredient, mayContain }) => (
        <ListRow
          key={ingredient.id}
          title={ingredient.inciName}
          subtitle={joinSentences([
            ingredient.aliases[0] && t('result.prohibited.alias', { alias: ingredient.aliases[0] }),
            describeProhibition(ingredient),
            mayContain && t('result.alerts.mayContain'),
          ])}
          onPress={() => openIngredientCard(ingredient.id)}
        />
      ))}
    </StatusCard>
  );
}
