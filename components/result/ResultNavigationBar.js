import { useUpdateAnalysis } from '../../hooks/analysisEdits';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { colors } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { NavigationBar } from '../NavigationBar';

export function ResultNavigationBar({ analysis, onOpenMenu }) {
  const isOffline = useIsOffline();
  const updateAnalysis = useUpdateAnalysis(analysis);
  const { favorite } = analysis;

  function toggleFavorite() {
    playSelectionHaptic();
    updateAnalysis.mutate({ favorite: !favorite });
  }

  return (
    <NavigationBar
      title={t('result.title')}
      actions={
        <>
          <IconButton
            icon={favorite ? 'heart' : 'heart-outline'}
            color={favorite ? colors.primaryText : colors.textPrimary}
            label={t(favorite ? 'result.actions.removeFavorite' : 'result.actions.addFavorite')}
            disabled={isOffline}
            onPress={toggleFavorite}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('result.actions.more')}
            disabled={isOffline}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
