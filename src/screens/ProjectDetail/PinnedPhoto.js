import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pin, PIN_SIZE } from '../../components/Pin';
import { Text } from '../../components/Text';
import { MEDIA_COLORS } from '../../components/theme/colors';
import { RADII, SPACING } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { PhotoImage } from '../shared/projects/PhotoImage';
import { fitPhoto } from './fitPhoto';
import { usePickerNavigation } from './usePickerNavigation';

export function PinnedPhoto({ photo, number, photoCount, pins, frame }) {
  const { t } = useTranslation();
  const openInPicker = usePickerNavigation();
  const box = fitPhoto(photo, frame, pins);
  return (
    <Touchable
      aria-label={t('projects.photos.open', { number })}
      onPress={() => openInPicker(photo)}
    >
      <PhotoImage photo={photo} style={frame} imageStyle={[styles.overlay, box]}>
        {pins.map(pin => (
          <Pin
            key={pin.id}
            hex={pin.hex}
            number={pin.number}
            style={[
              styles.overlay,
              {
                left: box.left + pin.x * box.width - PIN_SIZE / 2,
                top: box.top + pin.y * box.height - PIN_SIZE / 2,
              },
            ]}
          />
        ))}
        <View aria-hidden style={styles.hint}>
          <Icon icon={Pipette} size={16} color={MEDIA_COLORS.foreground} />
          {photoCount > 1 && (
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={1.3}
              color={MEDIA_COLORS.foreground}
            >
              {t('projects.photos.position', { number, photoCount })}
            </Text>
          )}
        </View>
      </PhotoImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  hint: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.control,
  },
});
