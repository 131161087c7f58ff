import { useContext } from 'react';
import { PaintMatcherContext } from './AppProvider';

export function usePaintMatcher() {
  return useContext(PaintMatcherContext);
}
