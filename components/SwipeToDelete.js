import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsOffline } from '../hooks/useIsOffline';
import { t } from '../i18n';
import { colors, spacing } from '../utils/theme';

/**
 * Reveals a Delete button behind a row. `renderRow(rowProps)` spreads its argument on the row's
 * control, which gives screen readers the same action. The rows of one list share `openRowRef`,
 * so that opening one closes the other.
 */
export function SwipeToDelete({ openRowRef, onDelete, renderRow }) {
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const isOffline = useIsOffline();

  const handleOpen = useCallback(() => {
    if (openRowRef.current !== swipeableRef.current) {
      openRowRef.current?.close();
    }
    openRowRef.current = swipeableRef.current;
    setIsOpen(true);
  }, [openRowRef]);
  const handleClose = useCallback(() => setIsOpen(false), []);

  function deleteRow() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isOffline}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={handleClose}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <DeleteButton aria-hidden={!isOpen} disabled={!isOpen || isOffline} onPress={deleteRow} />
      )}
    >
      {renderRow({
        accessibilityActions: isOffline ? [] : [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: onDelete,
        // Releasing a drag must not count as a press on the row.
        ...(isOpen && { onPress: ignorePress }),
      })}
    </ReanimatedSwipeable>
  );
}

function ignorePress() {}

function DeleteButton(touchableProps) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name="trash-outline" color={colors.textInverse} />
      <AppText variant="tag" color={colors.textInverse}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  button: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
});
