import { useLocalSearchParams } from 'expo-router';

import { DisclaimerFooter } from '../../components/DisclaimerFooter';
import { EmptyState } from '../../components/EmptyState';
import { BlacklistToggle } from '../../components/ingredient/BlacklistToggle';
import { IngredientDetails } from '../../components/ingredient/IngredientDetails';
import { IngredientFlags } from '../../components/ingredient/IngredientFlags';
import { IngredientHeading } from '../../components/ingredient/IngredientHeading';
import { RiskExplanation } from '../../components/ingredient/RiskExplanation';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useBlacklist } from '../../hooks/blacklist';
import { useIngredientCard } from '../../hooks/ingredientCard';
import { t } from '../../i18n';
import { listMatchingBlacklistEntries } from '../../utils/ingredientRatings';

export default function IngredientCardScreen() {
  const { id } = useLocalSearchParams();
  const { ingredient, cardQuery } = useIngredientCard(id);
  const blacklistQuery = useBlacklist();
  return (
    <Screen
      header={<NavigationBar title={t('ingredient.title')} />}
      queries={ingredient ? [cardQuery, blacklistQuery] : []}
    >
      <ScrollContent>
        {ingredient ? (
          <IngredientCard
            ingredient={ingredient}
            cardQuery={cardQuery}
            blacklist={blacklistQuery.data}
          />
        ) : (
          <IngredientFallback cardQuery={cardQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function IngredientCard({ ingredient, cardQuery, blacklist }) {
  const matchingEntries = blacklist && listMatchingBlacklistEntries(ingredient, blacklist);
  return (
    <>
      <OfflineBanner message={t('ingredient.offline')} />
      <IngredientHeading ingredient={ingredient} isBlacklisted={matchingEntries?.length > 0} />
      <RiskExplanation ingredient={ingredient} />
      <IngredientFlags ingredient={ingredient} />
      <BlacklistToggle ingredient={ingredient} matchingEntries={matchingEntries} />
      <IngredientDetails cardQuery={cardQuery} />
      <DisclaimerFooter />
    </>
  );
}

function IngredientFallback({ cardQuery }) {
  return cardQuery.error?.code === 'not_found' ? (
    <EmptyState
      icon="search-outline"
      title={t('ingredient.notFound.title')}
      message={t('ingredient.notFound.message')}
    />
  ) : (
    <QueryFallback query={cardQuery} />
  );
}
