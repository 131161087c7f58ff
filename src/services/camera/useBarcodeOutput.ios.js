import { useObjectOutput } from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero. A new array identity would rebuild
// the output and restart the camera session.
const OBJECT_TYPES = ['ean-13', 'ean-8'];

export function useBarcodeOutput(onCodes) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onCodes(objects.map(object => object.value)),
  });
}
