// react-native-vision-camera 5 and its barcode scanner package, after views/Camera.tsx, the output
// hooks and HybridCameraController.kt.
import fs from 'node:fs';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { CachesDirectoryPath } from './reactNativeFs';

const IOS_OBJECT_TYPES = ['ean-8', 'ean-13', 'upc-e'];
const ANDROID_BARCODE_FORMATS = [...IOS_OBJECT_TYPES, 'upc-a'];

export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };
export const VisionCamera = {};

/** The simulated camera. Reset before each test. */
export const hardware = {};

beforeEach(() => {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
  });
  Object.assign(hardware, {
    device: { hasTorch: true, supportsFocusMetering: true },
    focusTo: jest.fn(async () => {}),
    setTorchMode: jest.fn(async () => {}),
    isRunning: false,
    output: null,
  });
});

export async function getDefaultCameraDevice(position) {
  expect(position).toBe('back');
  return hardware.device;
}

export function Camera(props) {
  const { ref, device, outputs, isActive } = props;
  if (!device) throw new Error('device is required.');
  const latestProps = useRef(props);
  latestProps.current = props;
  hardware.output = outputs[0];

  useImperativeHandle(ref, () => ({
    focusTo: hardware.focusTo,
    controller: { setTorchMode: hardware.setTorchMode },
  }));
  useEffect(() => {
    if (hardware.isRunning === isActive) return;
    hardware.isRunning = isActive;
    latestProps.current[isActive ? 'onStarted' : 'onStopped']();
  }, [isActive]);
  return null;
}

export function usePhotoOutput({ containerFormat = 'heic', targetResolution }) {
  return useMemo(
    () => ({
      async capturePhotoToFile(settings, callbacks) {
        if (!callbacks) throw new Error('capturePhotoToFile requires two arguments.');
        const filePath = `${CachesDirectoryPath}/VisionCamera_1.${containerFormat}`;
        const captureOptions = { ...settings, ...targetResolution, containerFormat };
        fs.writeFileSync(filePath, JSON.stringify(captureOptions));
        return { filePath };
      },
    }),
    [containerFormat, targetResolution],
  );
}

// Both barcode hooks rebuild their output when the identity of the format array changes.
function useCodeOutput(formats, emitCodes) {
  return Object.assign(
    useMemo(() => ({ formats }), [formats]),
    { emitCodes },
  );
}

export function useObjectOutput({ types, onObjectsScanned }) {
  expect(IOS_OBJECT_TYPES).toEqual(expect.arrayContaining(types));
  return useCodeOutput(types, codes => onObjectsScanned(codes.map(value => ({ value }))));
}

export function useBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned, onError }) {
  expect(ANDROID_BARCODE_FORMATS).toEqual(expect.arrayContaining(barcodeFormats));
  expect(onError).toEqual(expect.any(Function));
  return useCodeOutput(barcodeFormats, codes =>
    onBarcodeScanned(codes.map(rawValue => ({ rawValue }))),
  );
}
