import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';

const DELETE_DISTANCE = 96;

/**
 * Calls `onDelete` when its row is swiped to the left. The caller offers undo and another way to
 * delete. `itemKey` identifies the item, so that a recycled list cell starts closed.
 */
export function SwipeToDelete({ itemKey, onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);

  useEffect(() => {
    swipeableRef.current.reset();
  }, [itemKey]);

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
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteLabel}
      onSwipeableOpen={onDelete}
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
