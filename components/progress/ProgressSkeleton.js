import { StyleSheet, View } from 'react-native';

import { spacing } from '../../utils/theme';
import { SkeletonBlock, SkeletonRows } from '../Skeleton';

export function ProgressSkeleton() {
  return (
    <>
      <View style={styles.heading}>
        <SkeletonBlock width="28%" height={12} />
        <SkeletonBlock width="64%" height={28} />
      </View>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
});
