import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../AppText';
import { FrameCorners } from '../scan/FrameCorners';

const HINT_TEXT_PROPS = {
  color: colors.textInverse,
  align: 'center',
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
};

/** Dims the preview around a clear frame. The frame is an aiming aid and crops nothing. */
export function FrameGuide({ hint }) {
  useAnnouncement(hint.title);
  return (
    <>
      <View style={styles.topScrim} />
      <View style={styles.frameRow}>
        <View style={styles.sideScrim} />
        <View style={styles.frame}>
          <FrameCorners />
        </View>
        <View style={styles.sideScrim} />
      </View>
      <View style={styles.hint}>
        <AppText variant="bodyStrong" {...HINT_TEXT_PROPS}>
          {hint.title}
        </AppText>
        <AppText variant="caption" {...HINT_TEXT_PROPS}>
          {hint.subtitle}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topScrim: { flexGrow: 2, backgroundColor: colors.cameraScrim },
  frameRow: { flexGrow: 7, flexDirection: 'row', zIndex: 1 },
  sideScrim: { width: spacing.xxl, backgroundColor: colors.cameraScrim },
  frame: { flex: 1, zIndex: 1 },
  hint: { flexGrow: 1, gap: spacing.xxs, padding: spacing.xl, backgroundColor: colors.cameraScrim },
});
