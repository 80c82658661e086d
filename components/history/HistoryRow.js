import { memo } from 'react';

import { isRunning } from '../../utils/analysisStatus';
import { colors } from '../../utils/theme';
import { AnalysisRow } from '../AnalysisRow';
import { Icon } from '../Icon';
import { SwipeToDelete } from '../SwipeToDelete';

export const DeletableRow = memo(function DeletableAnalysisRow({ analysis, openRowRef, onDelete }) {
  return (
    <SwipeToDelete
      openRowRef={openRowRef}
      onDelete={() => onDelete(analysis)}
      renderRow={(rowProps) => <AnalysisRow analysis={analysis} {...rowProps} />}
    />
  );
});

export const SelectableRow = memo(function SelectableAnalysisRow({
  analysis,
  isSelected,
  onToggle,
}) {
  const isDisabled = isRunning(analysis);
  return (
    <AnalysisRow
      analysis={analysis}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle(analysis)}
      trailing={
        !isDisabled && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? colors.primary : colors.borderStrong}
          />
        )
      }
    />
  );
});
