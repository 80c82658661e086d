import { AdPlayer } from './AdPlayer';
import { useAdReward } from '../../hooks/useAdReward';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';

/** @param {{ quota: import('../../services/api/schema').QuotaRead }} props */
export function AdOffer({ quota }) {
  const reward = useAdReward({ isEnabled: quota.rewardsRemaining > 0 });
  const footnote = getFootnote(quota, reward);
  return (
    <>
      {!reward.isBusy && <RewardNotice reward={reward} />}
      <RewardButton reward={reward} />
      {footnote && (
        <AppText variant="caption" align="center">
          {footnote}
        </AppText>
      )}
      {reward.playback && <AdPlayer {...reward.playback} />}
    </>
  );
}

function RewardNotice({ reward: { hasUnclaimedReward, lastResult, error } }) {
  if (hasUnclaimedReward) {
    return <Notice message={t('premium.quota.unclaimed')} />;
  }
  if (lastResult && !lastResult.rewarded) {
    const reason = lastResult.hasFailed ? 'playbackFailed' : 'closedEarly';
    return <Notice message={t(`premium.quota.${reason}`)} />;
  }
  return <ErrorNotice error={error} />;
}

function RewardButton({ reward }) {
  const buttonProps = { variant: 'secondary', disabled: useIsOffline(), isBusy: reward.isBusy };
  if (reward.hasUnclaimedReward) {
    return (
      <Button {...buttonProps} label={t('premium.quota.claim')} onPress={reward.claimReward} />
    );
  }
  if (reward.isLoadingAd) {
    return <Button {...buttonProps} isBusy label={t('premium.quota.findingAd')} />;
  }
  return reward.isAdReady ? (
    <Button
      {...buttonProps}
      icon="play-circle-outline"
      label={t('premium.quota.watchAd')}
      onPress={reward.watchAd}
    />
  ) : null;
}

function getFootnote({ rewardsRemaining, bonus }, { isAdReady, isLoadingAd }) {
  if (rewardsRemaining === 0) {
    return bonus > 0 ? t('premium.quota.rewardsUsed') : null;
  }
  return isAdReady || isLoadingAd
    ? t('premium.quota.rewardsLeft', { count: rewardsRemaining })
    : null;
}
