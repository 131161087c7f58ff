import { BackCamera } from './BackCamera';
import { useBarcodeOutput } from './useBarcodeOutput';

/** Calls onBarcodeScanned(code) repeatedly while an EAN-13, EAN-8 or UPC-A code is in view. */
export function BarcodeCameraView({ onBarcodeScanned, ...cameraProps }) {
  function handleCodes(codes) {
    // A barcode that is detected but not decoded has no value.
    const code = codes.find(Boolean);
    if (code) onBarcodeScanned(code);
  }

  const output = useBarcodeOutput(handleCodes, cameraProps.onError);

  return <BackCamera {...cameraProps} output={output} />;
}
