import { useEffect, useEffectEvent, useState } from 'react';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { AppError } from '../../utils/AppError';

/**
 * Returns the back camera, or null while it loads. useCameraDevice is not used because it returns
 * undefined both while loading and when there is no camera.
 */
export function useBackCameraDevice(onError) {
  const [device, setDevice] = useState(null);
  const reportUnavailable = useEffectEvent(cause =>
    onError(new AppError('cameraUnavailable', 'No back camera is available.', { cause })),
  );

  useEffect(() => {
    let isMounted = true;
    getDefaultCameraDevice('back').then(
      defaultDevice => {
        if (!isMounted) return;
        if (defaultDevice) setDevice(defaultDevice);
        else reportUnavailable();
      },
      error => isMounted && reportUnavailable(error),
    );
    return () => {
      isMounted = false;
    };
  }, []);

  return device;
}
