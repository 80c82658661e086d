import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../utils/theme';

export function PageHeading({ overline, title, subtitle, align }) {
  return (
    <View style={styles.heading}>
      {Boolean(overline) && (
        <AppText variant="overline" align={align}>
          {overline}
        </AppText>
      )}
      <AppText variant="display" role="heading" align={align}>
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText align={align}>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
