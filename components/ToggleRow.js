import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { playSelectionHaptic } from '../utils/haptics';
import { colors, radii, spacing } from '../utils/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

/** A `ListRow` that is a switch as a whole. */
export function ToggleRow({ value, onValueChange, ...rowProps }) {
  function toggleValue() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={toggleValue}
      hasChevron={false}
      trailing={<ToggleTrack value={value} />}
      {...rowProps}
    />
  );
}

function ToggleTrack({ value }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.toggleTrack,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
