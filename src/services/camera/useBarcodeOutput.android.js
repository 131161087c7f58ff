import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array identity would rebuild the output and restart the camera session.
const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a'];

export function useBarcodeOutput(onCodes, onError) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onCodes(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}
