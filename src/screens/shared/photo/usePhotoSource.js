import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useServices } from '../../../modules/app/useServices';
import { removeTemporaryPath } from '../../../modules/storage/temporaryDirectory';
import { translateError } from '../translateError';
import { PhotoCapture } from './PhotoCapture';

/**
 * Returns `acquirePhoto(source)`. `source` is `camera` or `gallery`; without it the painter is
 * asked. It resolves with a decoded image, whose `path` the caller removes when done, or with null
 * after a cancellation or an error that it has explained.
 */
export function usePhotoSource() {
  const { t } = useTranslation();
  const { files, gallery, imageDecoder, links } = useServices();
  const { runWithProgress, showActionSheet, showConfirmation, showFullScreen } = useOverlays();

  function chooseSource() {
    return showActionSheet({
      title: t('common.photo.chooseSource'),
      actions: [
        { label: t('common.photo.camera'), icon: Camera, onPress: () => acquirePhoto('camera') },
        { label: t('common.photo.gallery'), icon: Images, onPress: () => acquirePhoto('gallery') },
      ],
    });
  }

  async function capturePhoto() {
    const result = await showFullScreen({
      renderContent: close => (
        <PhotoCapture
          onCapture={path => close({ path })}
          onOpenGallery={() => close({ prefersGallery: true })}
          onClose={() => close()}
        />
      ),
    });
    return result?.prefersGallery ? gallery.pickPhoto() : result?.path;
  }

  async function decodeAndRemove(path) {
    try {
      return await imageDecoder.decodeImage(path);
    } finally {
      // The original can hold GPS data.
      await removeTemporaryPath(files, path);
    }
  }

  async function explainDeniedGallery() {
    const shouldOpenSettings = await showConfirmation({
      title: t('common.photo.galleryDeniedTitle'),
      message: t('common.errors.galleryDenied'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) links.openSettings();
    return null;
  }

  async function offerRetry(error, source) {
    const shouldRetry = await showConfirmation({
      title: t('common.photo.failedTitle'),
      message: translateError(t, error),
      confirmLabel: t('common.photo.tryAnother'),
    });
    return shouldRetry ? acquirePhoto(source) : null;
  }

  async function acquirePhoto(source) {
    if (!source) return (await chooseSource()) ?? null;
    try {
      const path = await (source === 'camera' ? capturePhoto() : gallery.pickPhoto());
      if (!path) return null;
      return await runWithProgress(t('common.photo.opening'), () => decodeAndRemove(path));
    } catch (error) {
      return error.code === 'galleryDenied' ? explainDeniedGallery() : offerRetry(error, source);
    }
  }

  return acquirePhoto;
}
