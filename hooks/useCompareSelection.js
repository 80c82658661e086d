import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAccount } from './account';
import { useHistory } from './analyses';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { isRunning } from '../utils/analysisStatus';
import { playSelectionHaptic } from '../utils/haptics';

const COMPARED_ANALYSIS_COUNT = 2;

/** The state of choosing two analyses in History. A third choice replaces the earliest one. */
export function useCompareSelection() {
  const isLocked = useAccount().data?.plan !== 'premium';
  const analyses = useHistory().data?.analyses ?? [];
  const showToast = useShowToast();
  const [isActive, setIsActive] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);

  const cancelSelection = useCallback(() => setIsActive(false), []);
  useAndroidBackButton(isActive, cancelSelection);

  const toggleAnalysis = useCallback(({ id }) => {
    playSelectionHaptic();
    setSelectedIds((ids) =>
      ids.includes(id)
        ? ids.filter((selectedId) => selectedId !== id)
        : [...ids, id].slice(-COMPARED_ANALYSIS_COUNT),
    );
  }, []);

  function startSelection() {
    const finishedCount = analyses.filter((analysis) => !isRunning(analysis)).length;
    if (isLocked) {
      router.navigate('/paywall');
    } else if (finishedCount < COMPARED_ANALYSIS_COUNT) {
      showToast(t('history.compare.tooFewScans'));
    } else {
      setSelectedIds([]);
      setIsActive(true);
    }
  }

  function openComparison() {
    const [firstId, secondId] = selectedIds;
    router.navigate({ pathname: '/compare', params: { firstId, secondId } });
    setIsActive(false);
  }

  return {
    isActive,
    isLocked,
    selectedIds,
    remainingCount: COMPARED_ANALYSIS_COUNT - selectedIds.length,
    startSelection,
    cancelSelection,
    toggleAnalysis,
    openComparison,
  };
}

function useAndroidBackButton(isEnabled, onPress) {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
