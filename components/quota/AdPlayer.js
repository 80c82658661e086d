import { StatusBar } from 'expo-status-bar';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdReportPanel } from './AdReportPanel';
import { useAdPlayback } from '../../hooks/useAdPlayback';
import { useBottomInset } from '../../hooks/useBottomInset';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { OverlayModal } from '../OverlayModal';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

/** @param {import('../../services/ads/vastRewardedAds').AdPlayback} props */
export function AdPlayer({ ad, onProgress, onEnd }) {
  const [isReporting, setIsReporting] = useState(false);
  const playback = useAdPlayback({
    mediaUrl: ad.mediaUrl,
    isPaused: isReporting,
    onProgress,
    onEnd,
  });
  const insets = {
    paddingTop: useSafeAreaInsets().top + spacing.sm,
    paddingBottom: useBottomInset(),
  };
  const closeAd = () => onEnd('closed');
  const closeReport = () => setIsReporting(false);

  return (
    <OverlayModal onRequestClose={isReporting ? closeReport : closeAd}>
      <StatusBar style="light" />
      <View
        aria-hidden={isReporting}
        onAccessibilityEscape={closeAd}
        style={[styles.screen, insets]}
      >
        <AdToolbar playback={playback} onClose={closeAd} />
        <AdVideo playback={playback} />
        <AdFooter playback={playback} onReport={() => setIsReporting(true)} />
      </View>
      {isReporting && (
        <View style={StyleSheet.absoluteFill}>
          <AdReportPanel ad={ad} onClose={closeReport} />
        </View>
      )}
    </OverlayModal>
  );
}

function AdToolbar({ playback: { remainingSeconds, isMuted, toggleMuted }, onClose }) {
  return (
    <View style={styles.toolbar}>
      <Tag label={t('premium.ad.label')} />
      <AppText variant="caption" color={colors.textInverse} style={styles.countdown}>
        {remainingSeconds > 0 && t('premium.ad.countdown', { count: remainingSeconds })}
      </AppText>
      <PlayerButton
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t(isMuted ? 'premium.ad.unmute' : 'premium.ad.mute')}
        onPress={toggleMuted}
      />
      <PlayerButton icon="close" label={t('premium.ad.close')} onPress={onClose} />
    </View>
  );
}

/** Without native controls the user cannot seek, and without Live Text the ad offers no link. */
function AdVideo({ playback: { player, isBuffering, isInterrupted } }) {
  return (
    <View style={styles.videoFrame}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        surfaceType="textureView"
        style={styles.video}
      />
      {isBuffering && <ActivityIndicator size="large" color={colors.textInverse} />}
      {isInterrupted && (
        <PlayerButton icon="play" label={t('premium.ad.play')} onPress={() => player.play()} />
      )}
    </View>
  );
}

function AdFooter({ playback: { playedFraction }, onReport }) {
  return (
    <View style={styles.footer}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${playedFraction * 100}%` }]} />
      </View>
      <AppText variant="caption" align="center" color={colors.border}>
        {t('premium.ad.hint')}
      </AppText>
      <Touchable onPress={onReport} style={styles.reportButton}>
        <Icon name="flag-outline" size={16} color={colors.textInverse} />
        <AppText variant="bodyStrong" color={colors.textInverse}>
          {t('premium.ad.report')}
        </AppText>
      </Touchable>
    </View>
  );
}

function PlayerButton(buttonProps) {
  return <IconButton color={colors.textInverse} style={styles.control} {...buttonProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md, backgroundColor: colors.cameraBackground },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.pageMargin,
  },
  countdown: { flex: 1, fontVariant: ['tabular-nums'] },
  control: { backgroundColor: colors.cameraControl },
  videoFrame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  footer: { paddingHorizontal: sizes.pageMargin },
  track: {
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
    overflow: 'hidden',
  },
  progress: { height: 4, backgroundColor: colors.primaryAccent },
  reportButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
});
