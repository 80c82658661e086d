import { StyleSheet, View } from 'react-native';

import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { IconTile } from '../IconTile';

/** @param {{ sections: { icon: string, title: string, paragraphs: string[] }[] }} props */
export function TextSections({ sections }) {
  return (
    <RowGroup>
      {sections.map(({ icon, title, paragraphs }) => (
        <TextBlock key={title} leading={<IconTile icon={icon} />} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </TextBlock>
      ))}
    </RowGroup>
  );
}

/** One row of a `RowGroup`: a heading line, then text that takes the card's whole width. */
export function TextBlock({ leading, title, children }) {
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        {leading}
        {Boolean(title) && (
          <AppText variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
