import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

/** Returns the action sheet rows that replace a drag of the item at `index` among `itemCount`. */
export function createMoveActions(t, { index, itemCount, onMove }) {
  return [
    index > 0 && {
      label: t('projects.order.moveUp'),
      icon: ArrowUp,
      onPress: () => onMove(index - 1),
    },
    index < itemCount - 1 && {
      label: t('projects.order.moveDown'),
      icon: ArrowDown,
      onPress: () => onMove(index + 1),
    },
  ];
}
