import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../../components/Icon';
import { MOTION_DURATION_MS, TOUCH_TARGET_SIZE } from '../../../components/theme/scales';
import { useServices } from '../../../modules/app/useServices';

/**
 * A column of records that are reordered by their DragHandle. `scrollRef` is an animated ref of the
 * enclosing scroll view, which scrolls during a drag. `onMove(id, toIndex)` reports a drop.
 */
export function SortableList({ records, renderRecord, scrollRef, onMove }) {
  const { haptics } = useServices();
  return (
    <Sortable.Grid
      data={records}
      renderItem={({ item, index }) => renderRecord(item, index)}
      customHandle
      scrollableRef={scrollRef}
      overDrag="none"
      dragActivationDelay={0}
      // Activation takes a frame, in which a fast finger exceeds the default of 5 points.
      dragActivationFailOffset={TOUCH_TARGET_SIZE}
      enableActiveItemSnap={false}
      activeItemScale={1}
      // A faded swatch would show a wrong color.
      inactiveItemOpacity={1}
      activationAnimationDuration={MOTION_DURATION_MS}
      dropAnimationDuration={MOTION_DURATION_MS}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.triggerLightImpact()}
      onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onMove(key, toIndex)}
    />
  );
}

/** Hidden from screen readers, which reorder through createMoveActions. */
export function DragHandle() {
  return (
    <Sortable.Handle>
      <View aria-hidden style={styles.handle}>
        <Icon icon={GripVertical} size={18} color="textMuted" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
