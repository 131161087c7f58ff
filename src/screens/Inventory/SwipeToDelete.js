import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';

const DELETE_DISTANCE = 96;

/** Calls `onDelete` when its row is released after a swipe to the left. The caller offers undo. */
export function SwipeToDelete({ onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [deletionCount, setDeletionCount] = useState(0);

  // The list recycles this cell for another item, which needs a new Swipeable: after `reset()`, one
  // that has opened keeps its tap gesture enabled, and that gesture cancels presses in the row.
  function deleteRow() {
    setDeletionCount(deletionCount + 1);
    onDelete();
  }

  function renderDeleteLabel() {
    return (
      <View aria-hidden style={styles.action}>
        <Icon icon={Trash2} color="onPrimary" />
        <Text variant="bodyStrong" color="onPrimary">
          {t('common.delete')}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      key={deletionCount}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteLabel}
      onSwipeableWillOpen={deleteRow}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    margin: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.danger,
  },
}));
