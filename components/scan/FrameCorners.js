import { StyleSheet, View } from 'react-native';

import { colors } from '../../utils/theme';

export const FRAME_STROKE_WIDTH = 4;

const TOP = { top: -FRAME_STROKE_WIDTH, borderTopWidth: FRAME_STROKE_WIDTH };
const BOTTOM = { bottom: -FRAME_STROKE_WIDTH, borderBottomWidth: FRAME_STROKE_WIDTH };
const LEFT = { left: -FRAME_STROKE_WIDTH, borderLeftWidth: FRAME_STROKE_WIDTH };
const RIGHT = { right: -FRAME_STROKE_WIDTH, borderRightWidth: FRAME_STROKE_WIDTH };

/** Four brackets just outside the parent's corners, where they hide no text. */
export function FrameCorners() {
  return (
    <>
      <View style={[styles.corner, TOP, LEFT]} />
      <View style={[styles.corner, TOP, RIGHT]} />
      <View style={[styles.corner, BOTTOM, LEFT]} />
      <View style={[styles.corner, BOTTOM, RIGHT]} />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', width: 28, height: 28, borderColor: colors.surface },
});
