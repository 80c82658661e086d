import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCropGesture } from '../../hooks/useCropGesture';
import { calculateCropRectangle } from '../../utils/cropGeometry';
import { colors } from '../../utils/theme';
import { FrameCorners } from '../scan/FrameCorners';

const SCRIM_SIDES = ['top', 'bottom', 'left', 'right'];

/** The movable crop rectangle, with the rest of the photo dimmed. */
export function CropFrame({ liveCrop, size, onCropChange }) {
  const gesture = useCropGesture({ liveCrop, size, onCropChange });
  const rectangle = useAnimatedStyle(() => calculateCropRectangle(liveCrop.get(), size));
  return (
    <>
      {SCRIM_SIDES.map((side) => (
        <CropScrim key={side} side={side} liveCrop={liveCrop} size={size} />
      ))}
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.frame, rectangle]}>
          <View style={[StyleSheet.absoluteFill, styles.gridLines, styles.middleColumn]} />
          <View style={[StyleSheet.absoluteFill, styles.gridLines, styles.middleRow]} />
          <FrameCorners />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function CropScrim({ side, liveCrop, size }) {
  const rectangle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveCrop.get();
    const regions = {
      top: { left: 0, top: 0, right: 1, bottom: top },
      bottom: { left: 0, top: bottom, right: 1, bottom: 1 },
      left: { left: 0, top, right: left, bottom },
      right: { left: right, top, right: 1, bottom },
    };
    return calculateCropRectangle(regions[side], size);
  });
  return <Animated.View style={[styles.scrim, rectangle]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', backgroundColor: colors.cameraScrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.surface },
  gridLines: { borderColor: colors.surface, opacity: 0.45 },
  middleColumn: { left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
