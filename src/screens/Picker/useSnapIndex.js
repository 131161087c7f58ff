import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns `[snapIndex, setSnapIndex]`, and sets it whenever the sheet's `animatedIndex` reaches a
 * snap point. The sheet's `onChange` is not called when an interrupted animation returns to its start.
 */
export function useSnapIndex(animatedIndex, initialIndex) {
  const [snapIndex, setSnapIndex] = useState(initialIndex);
  useAnimatedReaction(
    () => animatedIndex.get(),
    index => {
      if (Number.isInteger(index) && index >= 0) scheduleOnRN(setSnapIndex, index);
    },
  );
  return [snapIndex, setSnapIndex];
}
