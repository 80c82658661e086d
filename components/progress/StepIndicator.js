import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';

import { colors, radii } from '../../utils/theme';
import { Icon } from '../Icon';

const SPIN_ANIMATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '1s',
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
};

export function StepIndicator({ state }) {
  const isMotionReduced = useReducedMotion();
  if (state === 'done') {
    return (
      <Animated.View key={state} entering={ZoomIn} style={[styles.circle, styles.done]}>
        <Icon name="checkmark" size={18} color={colors.textInverse} />
      </Animated.View>
    );
  }
  if (state === 'running') {
    return (
      <Animated.View style={[styles.circle, styles.running, !isMotionReduced && SPIN_ANIMATION]} />
    );
  }
  return <View style={[styles.circle, styles.waiting]} />;
}

const styles = StyleSheet.create({
  circle: { width: 32, height: 32, borderRadius: radii.pill },
  done: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
  running: { borderWidth: 3, borderColor: colors.primaryBorder, borderTopColor: colors.primary },
  waiting: { borderWidth: 2, borderColor: colors.border },
});
