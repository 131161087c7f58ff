import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pin, PIN_SIZE } from '../../components/Pin';
import { Touchable } from '../../components/Touchable';
import { PhotoImage } from '../shared/projects/PhotoImage';
import { fitPhoto } from './fitPhoto';
import { usePickerNavigation } from './usePickerNavigation';

export function PinnedPhoto({ photo, number, pins, frame }) {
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
            number={pin.number ?? undefined}
            style={[
              styles.overlay,
              {
                left: box.left + pin.x * box.width - PIN_SIZE / 2,
                top: box.top + pin.y * box.height - PIN_SIZE / 2,
              },
            ]}
          />
        ))}
      </PhotoImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
