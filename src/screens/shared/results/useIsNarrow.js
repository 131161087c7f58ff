import { useRowLayout } from './useRowLayout';

export function useIsNarrow() {
  return !useRowLayout().hasLabelColumn;
}
