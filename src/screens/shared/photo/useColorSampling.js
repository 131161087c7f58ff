import { useOverlays } from '../../../components/overlays/useOverlays';
import { useServices } from '../../../modules/app/useServices';
import { removeTemporaryPath } from '../../../modules/storage/temporaryDirectory';
import { ColorSampler } from '../sampling/ColorSampler';
import { usePhotoSource } from './usePhotoSource';

/** Returns `sampleColor()`, which resolves with a hex sampled from a photo, or null if cancelled. */
export function useColorSampling() {
  const { files } = useServices();
  const { showFullScreen } = useOverlays();
  const acquirePhoto = usePhotoSource();

  return async function sampleColor() {
    const image = await acquirePhoto();
    if (!image) return null;
    const hex = await showFullScreen({
      renderContent: close => (
        <ColorSampler image={image} onSelect={close} onClose={() => close()} />
      ),
    });
    await removeTemporaryPath(files, image.path);
    return hex;
  };
}
