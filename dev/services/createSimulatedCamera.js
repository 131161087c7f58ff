import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { AppError } from '../../src/utils/AppError';

const CAPABILITIES = { hasTorch: true, supportsFocus: true };

/**
 * The `camera` service for a simulated device. `capturePhoto` resolves to the path of a new file.
 * `renderPhotoScene` and `renderBarcodeScene` draw what the lens sees.
 */
export function createSimulatedCamera({
  device,
  capturePhoto,
  renderPhotoScene = () => null,
  renderBarcodeScene = () => null,
}) {
  let hasRequestedPermission = false;

  function hasPermission() {
    return hasRequestedPermission && !device.getState().isCameraDenied;
  }

  async function requestPermission() {
    hasRequestedPermission = true;
    return hasPermission();
  }

  function CameraSurface({ style, onReady, onError, children }) {
    const { hasCamera } = device.getState();
    const reportStatus = useEffectEvent(() => {
      if (hasCamera) onReady?.(CAPABILITIES);
      else onError?.(new AppError('cameraUnavailable', 'The device has no camera'));
    });
    useEffect(() => {
      reportStatus();
    }, []);

    return hasCamera ? <View style={style}>{children}</View> : null;
  }

  function PhotoCameraView({ ref, isTorchOn, ...surfaceProps }) {
    useImperativeHandle(ref, () => ({ capturePhoto, focusAt: async () => {} }), []);

    return <CameraSurface {...surfaceProps}>{renderPhotoScene({ isTorchOn })}</CameraSurface>;
  }

  function BarcodeCameraView({ isActive, isTorchOn, onBarcodeScanned, ...surfaceProps }) {
    const reportScan = useEffectEvent(code => {
      if (isActive) onBarcodeScanned(code);
    });
    useEffect(
      () =>
        device.subscribe(({ lastScan }, previousState) => {
          if (lastScan !== previousState.lastScan) reportScan(lastScan.code);
        }),
      [],
    );

    return <CameraSurface {...surfaceProps}>{renderBarcodeScene({ isTorchOn })}</CameraSurface>;
  }

  return { hasPermission, requestPermission, PhotoCameraView, BarcodeCameraView };
}
