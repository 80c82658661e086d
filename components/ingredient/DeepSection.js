import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ActionLabel } from '../result/ActionLabel';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

/** The Premium advice and explanation, or their preview if the server withheld them. */
export function DeepSection({ card }) {
  if (card.deepText === null) {
    return <LockedPreview card={card} />;
  }
  const passages = [
    { title: t('ingredient.deep.pregnancyAdvice'), text: card.pregnancyAdvice },
    { title: t('ingredient.deep.sensitiveAdvice'), text: card.sensitiveAdvice },
    { title: t('ingredient.deep.title'), text: card.deepText },
  ].filter(({ text }) => text);
  return (
    <PremiumCard>
      {passages.map(({ title, text }, index) => (
        <Passage
          key={title}
          title={title}
          text={text}
          badge={index === 0 && <Tag label={t('ingredient.deep.premium')} tone="primary" />}
        />
      ))}
    </PremiumCard>
  );
}

function LockedPreview({ card }) {
  // A free user cannot see whether there is advice, so it is promised only with a caution.
  const hasCaution = card.pregnancyCaution || card.sensitiveCaution;
  return (
    <Touchable onPress={() => router.navigate('/paywall')}>
      <PremiumCard>
        <Passage
          title={t(hasCaution ? 'ingredient.deep.titleWithAdvice' : 'ingredient.deep.title')}
          text={card.deepTextPreview}
          badge={<Icon name="lock-closed" size={16} color={colors.primaryText} />}
        />
        <ActionLabel label={t('ingredient.deep.unlock')} />
      </PremiumCard>
    </Touchable>
  );
}

function PremiumCard({ children }) {
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.surface, colors.primaryBackground]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

function Passage({ title, text, badge }) {
  return (
    <View style={styles.passage}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  passage: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
