import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { getPhotoPath } from '../../modules/projects/photoFiles';
import { getPhoto } from '../../modules/projects/projectSelectors';
import { removeTemporaryPath } from '../../modules/storage/temporaryDirectory';
import { usePhotoSource } from '../shared/photo/usePhotoSource';
import { translateError } from '../shared/translateError';

/**
 * What the picker shows: null, `{hex}`, `{image}`, or, for a project photo, `{image, projectId,
 * photoId, lightingReference}`.
 */
export function usePickerSource(params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { files, imageDecoder } = useServices();
  const { runWithProgress, showToast } = useOverlays();
  const acquirePhoto = usePhotoSource();
  const [source, setSource] = useState(null);
  const latestRequestId = useRef(0);
  const imagePath = source?.image?.path;
  const requestedPhotoId = params?.photoId;

  async function loadSource(loadImage, fields) {
    const requestId = ++latestRequestId.current;
    const image = await loadImage();
    if (!image) return;
    if (requestId === latestRequestId.current) setSource({ image, ...fields });
    else removeTemporaryPath(files, image.path);
  }

  const openProjectPhoto = useEffectEvent(async photoId => {
    navigation.setParams({ photoId: undefined });
    const { fileName, projectId, lightingReference } = getPhoto(
      stores.projects.getState(),
      photoId,
    );
    const decodePhoto = () => imageDecoder.decodeImage(getPhotoPath(files, fileName));
    try {
      await loadSource(() => runWithProgress(t('common.photo.opening'), decodePhoto), {
        projectId,
        photoId,
        lightingReference,
      });
    } catch (error) {
      showToast({ message: translateError(t, error) });
    }
  });

  useEffect(() => {
    if (requestedPhotoId) openProjectPhoto(requestedPhotoId);
  }, [requestedPhotoId]);

  useEffect(() => {
    if (!imagePath) return;
    return () => {
      removeTemporaryPath(files, imagePath);
    };
  }, [files, imagePath]);

  function closeSource() {
    const photo = getPhoto(stores.projects.getState(), source.photoId);
    setSource(null);
    if (photo && stores.settings.getState().projectsEnabled) {
      navigation.navigate('Projects');
      navigation.navigate('ProjectDetail', { projectId: photo.projectId });
    }
  }

  return {
    source,
    openPhoto: sourceName => loadSource(() => acquirePhoto(sourceName)),
    openHex: hex => setSource({ hex }),
    closeSource,
  };
}
