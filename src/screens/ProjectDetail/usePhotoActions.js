import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { addPhoto } from '../../modules/projects/addPhoto';
import { deletePhoto } from '../../modules/projects/deleteRecords';
import { removeTemporaryPath } from '../../modules/storage/temporaryDirectory';
import { usePhotoSource } from '../shared/photo/usePhotoSource';
import { translateError } from '../shared/translateError';

export function usePhotoActions(projectId) {
  const { t } = useTranslation();
  const stores = useStores();
  const { files } = useServices();
  const acquirePhoto = usePhotoSource();
  const { runWithProgress, showConfirmation, showToast } = useOverlays();

  /** Resolves with the new photo record, or with null. `source` is as for acquirePhoto. */
  async function addPhotoFrom(source) {
    const image = await acquirePhoto(source);
    if (!image) return null;
    try {
      return await runWithProgress(t('projects.photos.saving'), () =>
        addPhoto({ stores, files }, projectId, { image }),
      );
    } catch (error) {
      showToast({ message: translateError(t, error, 'projects') });
      return null;
    } finally {
      await removeTemporaryPath(files, image.path);
    }
  }

  async function confirmPhotoDeletion(photo) {
    const isConfirmed = await showConfirmation({
      title: t('projects.photos.deleteTitle'),
      message: t('projects.photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePhoto({ stores, files }, photo);
  }

  return { addPhotoFrom, confirmPhotoDeletion };
}
