import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RowGroup } from './Card';
import { t } from '../i18n';
import { colors, radii, spacing } from '../utils/theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Wraps the `SkeletonBlock`s of a loading view, which screen readers hear as "Loading". */
export function Skeleton({ style, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[!isMotionReduced && PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height, borderRadius = radii.pill }) {
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

export function SkeletonRows({ rowCount = 3 }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={46} height={46} />
            <View style={styles.lines}>
              <SkeletonBlock width="58%" height={14} />
              <SkeletonBlock width="38%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceMuted },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
