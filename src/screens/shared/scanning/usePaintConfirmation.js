import { useOverlays } from '../../../components/overlays/useOverlays';
import { Swatch } from '../../../components/Swatch';
import { PaintConfirmation } from './PaintConfirmation';
import { PaintStatus } from './PaintStatus';

/**
 * Returns `confirmPaint(paint, {purchases, unknownBarcode})`, which shows the sheet of a scanned
 * paint. It resolves with `{quantity, shouldLinkBarcode}`, or with null if the sheet is closed.
 */
export function usePaintConfirmation() {
  const { showSheet } = useOverlays();

  return function confirmPaint(paint, options) {
    return showSheet({
      title: paint.name,
      leading: <Swatch paint={paint} size={72} />,
      subtitle: <PaintStatus paint={paint} />,
      renderContent: close => <PaintConfirmation paint={paint} {...options} onConfirm={close} />,
    });
  };
}
