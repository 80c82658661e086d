import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CorrectionSheet } from './CorrectionSheet';
import { EntryCorrectionForm } from './EntryCorrectionForm';
import { useCorrectAnalysis } from '../../hooks/corrections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { t } from '../../i18n';
import { describeRawText } from '../../utils/resultDescriptions';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

/** Steps through `entries`, a snapshot that does not shrink as they are corrected. */
export function FixEntriesSheet({ analysis, entries, onClose }) {
  const correction = useCorrectAnalysis(analysis.id);
  const [entryIndex, setEntryIndex] = useState(0);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const entry = entries[entryIndex];
  // After a fast reply, the second press of a double tap would otherwise correct the next entry.
  const isEntryChanging = useDebouncedValue(entryIndex) !== entryIndex;
  const overline = describeRawText(entry.rawText);
  useAnnouncement(overline);

  function showNextEntry() {
    if (entryIndex + 1 < entries.length) {
      setEntryIndex(entryIndex + 1);
      setIsConfirmingRemoval(false);
    } else {
      onClose();
    }
  }

  function skipEntry() {
    correction.reset();
    showNextEntry();
  }

  function submitCorrection(fields) {
    correction.mutate({ position: entry.position, ...fields }, { onSuccess: showNextEntry });
  }

  return (
    <CorrectionSheet
      correction={correction}
      overline={overline}
      title={t(isConfirmingRemoval ? 'result.correction.removeTitle' : 'result.correction.title')}
      onClose={onClose}
    >
      <EntryCorrectionForm
        key={entry.position}
        analysis={analysis}
        entry={entry}
        isPending={correction.isPending || isEntryChanging}
        isConfirmingRemoval={isConfirmingRemoval}
        onToggleConfirmation={() => setIsConfirmingRemoval(!isConfirmingRemoval)}
        onReplace={(ingredientId) => submitCorrection({ ingredientId })}
        onRemove={() => submitCorrection()}
      />
      {entries.length > 1 && (
        <View style={styles.stepper}>
          <AppText style={styles.stepText}>
            {t('result.correction.step', { number: entryIndex + 1, total: entries.length })}
          </AppText>
          <TextButton
            label={t('result.correction.skip')}
            disabled={correction.isPending}
            onPress={skipEntry}
          />
        </View>
      )}
    </CorrectionSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  stepText: { flex: 1 },
});
