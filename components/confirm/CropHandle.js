import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCropGesture } from '../../hooks/useCropGesture';
import { t } from '../../i18n';
import { resizeCrop } from '../../utils/cropGeometry';
import { colors, sizes } from '../../utils/theme';
import { FRAME_STROKE_WIDTH } from '../scan/FrameCorners';

const ADJUSTMENT_STEPS = { increment: 0.05, decrement: -0.05 };
const ADJUSTMENT_ACTIONS = Object.keys(ADJUSTMENT_STEPS).map((name) => ({ name }));
const GRIP_LENGTH = 24;

/** A touch target centered on `xEdge` (left or right), `yEdge` (top or bottom), or their corner. */
export function CropHandle({ xEdge, yEdge, liveCrop, size, onCropChange, ...viewProps }) {
  const edges = [yEdge, xEdge].filter(Boolean);
  const gesture = useCropGesture({ liveCrop, size, onCropChange, edges });
  const position = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const x = xEdge ? crop[xEdge] : (crop.left + crop.right) / 2;
    const y = yEdge ? crop[yEdge] : (crop.top + crop.bottom) / 2;
    return { transform: [{ translateX: x * size.width }, { translateY: y * size.height }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.handle, position]} {...viewProps} />
    </GestureDetector>
  );
}

/** The handle of one edge, which a screen reader adjusts as a slider. */
export function CropEdgeHandle({ crop, ...handleProps }) {
  const { xEdge, yEdge, onCropChange } = handleProps;
  const edge = xEdge ?? yEdge;

  function adjustEdge({ nativeEvent }) {
    const step = ADJUSTMENT_STEPS[nativeEvent.actionName];
    onCropChange(resizeCrop(crop, [edge], { x: step, y: step }));
  }

  return (
    <CropHandle
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`scan.confirm.edges.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(crop[edge] * 100)}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustEdge}
      {...handleProps}
    >
      <View style={[styles.grip, styles[edge]]} />
    </CropHandle>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: FRAME_STROKE_WIDTH, height: FRAME_STROKE_WIDTH, backgroundColor: colors.surface },
  left: { height: GRIP_LENGTH, marginRight: FRAME_STROKE_WIDTH },
  right: { height: GRIP_LENGTH, marginLeft: FRAME_STROKE_WIDTH },
  top: { width: GRIP_LENGTH, marginBottom: FRAME_STROKE_WIDTH },
  bottom: { width: GRIP_LENGTH, marginTop: FRAME_STROKE_WIDTH },
});
