import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAddBlacklistEntry, useDeleteBlacklistEntry } from './blacklist';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { getTargetName } from '../utils/blacklistEntries';
import { playSelectionHaptic } from '../utils/haptics';

/** The Blacklist screen's edits with their feedback. A deletion offers Undo. */
export function useBlacklistEditor() {
  const { mutate: sendAddition } = useAddBlacklistEntry();
  const { mutate: sendDeletion } = useDeleteBlacklistEntry();
  const showToast = useShowToast();

  function addTarget(target) {
    sendAddition(target);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('blacklist.added', { name: getTargetName(target) }),
    );
  }

  const deleteEntry = useCallback(
    (entry) => {
      sendDeletion(entry);
      showToast(t('blacklist.removed', { name: entry.label }), {
        label: t('common.undo'),
        onPress: () => sendAddition(entry),
      });
    },
    [sendAddition, sendDeletion, showToast],
  );

  return { addTarget, deleteEntry };
}
