import { useOverlays } from '../../../components/overlays/useOverlays';
import { PaintSearchView } from './PaintSearchView';

/** Returns `selectPaint({title, initialQuery})`, which resolves with a paint, or null if closed. */
export function usePaintSelection() {
  const { showSheet } = useOverlays();

  return function selectPaint({ title, initialQuery }) {
    return showSheet({
      title,
      isFullHeight: true,
      renderContent: close => <PaintSearchView initialQuery={initialQuery} onSelect={close} />,
    });
  };
}
