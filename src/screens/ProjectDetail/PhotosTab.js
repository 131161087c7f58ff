import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MEDIA_COLORS } from '../../components/theme/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../modules/app/useStores';
import { canAddPhoto } from '../../modules/projects/addPhoto';
import { MAX_PHOTO_COUNT } from '../../modules/projects/projectPhoto';
import { PhotoImage } from '../shared/projects/PhotoImage';
import { usePhotoActions } from './usePhotoActions';
import { usePickerNavigation } from './usePickerNavigation';

export function PhotosTab({ projectId, photos }) {
  const { t } = useTranslation();
  const cellWidth = useIsTablet() ? '25%' : '33.33%';
  const openInPicker = usePickerNavigation();
  const { addPhotoFrom, confirmPhotoDeletion } = usePhotoActions(projectId);
  const hasCapacity = useStoreState('projects', state => canAddPhoto(state, projectId));

  const sourceButtons = (
    <ButtonRow>
      <Button
        label={t('common.photo.camera')}
        icon={Camera}
        variant="secondary"
        onPress={() => addPhotoFrom('camera')}
      />
      <Button
        label={t('common.photo.gallery')}
        icon={Images}
        variant="secondary"
        onPress={() => addPhotoFrom('gallery')}
      />
    </ButtonRow>
  );
  if (photos.length === 0) {
    return (
      <EmptyState
        icon={ImagePlus}
        title={t('projects.photos.emptyTitle')}
        message={t('projects.photos.emptyMessage')}
      >
        {sourceButtons}
      </EmptyState>
    );
  }

  return (
    <>
      {hasCapacity ? (
        sourceButtons
      ) : (
        <Banner message={t('projects.errors.photoLimitReached', { limit: MAX_PHOTO_COUNT })} />
      )}
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              aria-label={t('projects.photos.open', { number: index + 1 })}
              onPress={() => openInPicker(photo)}
            >
              <PhotoImage photo={photo} isCompact style={styles.thumbnail} />
            </Touchable>
            <Touchable
              aria-label={t('projects.photos.delete', { number: index + 1 })}
              onPress={() => confirmPhotoDeletion(photo)}
              style={styles.deleteTarget}
            >
              <View style={styles.deleteMark}>
                <Icon icon={X} size={16} color={MEDIA_COLORS.foreground} />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('projects.photos.hint', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: RADII.swatch },
  deleteTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteMark: { padding: 5, borderRadius: RADII.pill, backgroundColor: MEDIA_COLORS.control },
});
