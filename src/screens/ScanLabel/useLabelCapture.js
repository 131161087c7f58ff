import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '../../modules/app/useServices';
import { readLabelText } from '../../modules/scanning/readLabelText';

/**
 * Photographs a label and passes its text to `onText`. `status` is `idle`, `reading`, `noText` or
 * `failed`. Text that arrives after the screen was left is discarded.
 */
export function useLabelCapture(onText) {
  const services = useServices();
  const navigation = useNavigation();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('idle');

  async function captureLabel() {
    setStatus('reading');
    try {
      const text = await readLabelText(services, await cameraRef.current.capturePhoto());
      setStatus(text === '' ? 'noText' : 'idle');
      if (text === '' || !navigation.isFocused()) return;
      services.haptics.triggerLightImpact();
      onText(text);
    } catch {
      setStatus('failed');
    }
  }

  return { cameraRef, status, captureLabel };
}
