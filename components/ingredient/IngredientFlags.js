import { ComedogenicRating } from './ComedogenicRating';
import { t } from '../../i18n';
import { isComedogenic } from '../../utils/ingredientRatings';
import { tones } from '../../utils/theme';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';

const FLAGS = [
  { name: 'pregnancy', reasonField: 'pregnancyReason', icon: 'woman-outline', tone: 'warning' },
  { name: 'sensitizer', reasonField: 'sensitizerReason', icon: 'flash-outline', tone: 'danger' },
  { name: 'sensitive', reasonField: 'sensitiveReason', icon: 'leaf-outline', tone: 'warning' },
  { name: 'baby', reasonField: 'babyReason', icon: 'happy-outline', tone: 'warning' },
];

/** The four flags and the comedogenic rating, with the concerns first. */
export function IngredientFlags({ ingredient }) {
  const flags = FLAGS.map((flag) => ({ ...flag, reason: ingredient[flag.reasonField] }));
  const rating = <ComedogenicRating ingredient={ingredient} />;
  return (
    <RowGroup>
      {flags.filter(({ reason }) => reason).map(renderFlagRow)}
      {isComedogenic(ingredient) && rating}
      {flags.filter(({ reason }) => !reason).map(renderFlagRow)}
      {!isComedogenic(ingredient) && rating}
    </RowGroup>
  );
}

function renderFlagRow({ name, icon, tone, reason }) {
  return (
    <ListRow
      key={name}
      icon={icon}
      tone={reason ? tone : 'neutral'}
      title={t(`ingredient.flags.${name}`)}
      titleColor={reason && tones[tone].color}
      subtitle={reason ?? t('ingredient.flags.none')}
      accessible
    />
  );
}
