import noop from 'lodash/noop';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Camera } from 'react-native-vision-camera';
import { useBackCameraDevice } from './useBackCameraDevice';

// Without modes, a tap also changes exposure and white balance, and so the sampled color.
const FOCUS_OPTIONS = { modes: ['AF'] };

/** Shows the back camera's preview and connects it to one photo or barcode `output`. */
export function BackCamera({ ref, style, output, isActive, isTorchOn, onReady, onError }) {
  const device = useBackCameraDevice(onError);
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

  // Android rejects a torch or focus request that is superseded or made while the session is
  // stopped. The torchMode prop would pass that rejection to onError as a camera failure.
  useEffect(() => {
    if (!isRunning || !device.hasTorch) return;
    cameraRef.current.controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(noop);
  }, [device, isRunning, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async focusAt(point) {
      if (!isRunning || !device.supportsFocusMetering) return;
      await cameraRef.current.focusTo(point, FOCUS_OPTIONS).catch(noop);
    },
  }));

  function handleStarted() {
    setIsRunning(true);
    onReady?.({ hasTorch: device.hasTorch, supportsFocus: device.supportsFocusMetering });
  }

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // The default on Android, a SurfaceView, does not follow fade and slide transitions.
      implementationMode="compatible"
      orientationSource="interface"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
