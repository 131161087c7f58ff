import { useEffect, useState } from 'react';
import { useIsAppActive } from '../../../modules/app/useIsAppActive';
import { useServices } from '../../../modules/app/useServices';

/** Asks once, and returns `pending`, `granted` or `denied`. */
export function useCameraPermission() {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(() => (camera.hasPermission() ? 'granted' : 'pending'));

  useEffect(() => {
    if (camera.hasPermission()) return;
    camera.requestPermission().then(
      isGranted => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [camera]);

  // The painter may have granted access in the system settings.
  useEffect(() => {
    if (isAppActive && camera.hasPermission()) setStatus('granted');
  }, [camera, isAppActive]);

  return status;
}
