import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useServices } from '../../modules/app/useServices';
import { getPhotoPath } from '../../modules/projects/photoFiles';

/** Returns `openInPicker(photo)`. Matches made there are saved into the photo's project. */
export function usePickerNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { showToast } = useOverlays();

  return async function openInPicker(photo) {
    if (!(await files.exists(getPhotoPath(files, photo.fileName)))) {
      showToast({ message: t('projects.photos.missingMessage') });
      return;
    }
    const params = { photoId: photo.id };
    navigation.navigate('Tabs', { screen: 'Picker', params }, { pop: true });
  };
}
