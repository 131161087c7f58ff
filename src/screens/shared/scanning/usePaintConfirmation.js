import { useOverlays } from '../../../components/overlays/useOverlays';
import { Swatch } from '../../../components/Swatch';
import { useIsNarrow } from '../../../components/theme/useIsNarrow';
import { PaintConfirmation } from './PaintConfirmation';
import { PaintStatus } from './PaintStatus';

/**
 * Returns `confirmPaint(paint, {purchases, unknownBarcode})`, which shows the sheet of a scanned
 * paint. It resolves with `{quantity, shouldLinkBarcode}`, or with null if the sheet is closed.
 * `quantity` is 0 when the barcode is only to be linked.
 */
export function usePaintConfirmation() {
  const { showSheet } = useOverlays();
  const swatchSize = useIsNarrow() ? 48 : 72;

  return function confirmPaint(paint, options) {
    return showSheet({
      title: paint.name,
      leading: <Swatch paint={paint} size={swatchSize} />,
      subtitle: <PaintStatus paint={paint} />,
      renderContent: close => <PaintConfirmation paint={paint} {...options} onConfirm={close} />,
    });
  };
}
