import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../utils/theme';

export const GAUGE_SIZE = { width: 220, height: 138 };

const CENTER = GAUGE_SIZE.width / 2;
const RADIUS = 100;
const SWEEP_RADIANS = (200 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;
const FILL_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

function calculateArcPoint(fraction) {
  'worklet';
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { cx: CENTER + RADIUS * Math.sin(angle), cy: CENTER - RADIUS * Math.cos(angle) };
}

const START_POINT = calculateArcPoint(0);
const END_POINT = calculateArcPoint(1);
const ARC_PROPS = {
  d: `M${START_POINT.cx} ${START_POINT.cy}A${RADIUS} ${RADIUS} 0 1 1 ${END_POINT.cx} ${END_POINT.cy}`,
  fill: 'none',
  strokeWidth: 14,
  strokeLinecap: 'round',
};

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An arc that fills to `fraction`. Reanimated skips the animation under reduced motion. */
export function GaugeArc({ fraction, color, accentColor }) {
  const gradientId = useId();
  const progress = useSharedValue(0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
  }));
  const knobProps = useAnimatedProps(() => calculateArcPoint(progress.get()));

  useEffect(() => {
    progress.set(withTiming(fraction, FILL_TIMING));
  }, [progress, fraction]);

  return (
    <Svg {...GAUGE_SIZE} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={accentColor} />
          <Stop offset={fraction} stopColor={color} />
        </LinearGradient>
      </Defs>
      <Path {...ARC_PROPS} stroke={colors.surfaceMuted} />
      <AnimatedPath
        {...ARC_PROPS}
        stroke={`url(#${gradientId})`}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={fillProps}
      />
      <AnimatedCircle
        r={6}
        fill={colors.surface}
        stroke={color}
        strokeWidth={3}
        animatedProps={knobProps}
      />
    </Svg>
  );
}
