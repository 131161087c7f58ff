import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from '../../components/useBackButton';
import { HexPicker } from './HexPicker';
import { PhotoPicker } from './PhotoPicker';
import { SourceChooser } from './SourceChooser';
import { usePickerSource } from './usePickerSource';

/** The Picker tab. The params `{projectId, photoId}` open that project photo. */
export function PickerScreen({ route }) {
  const { source, openPhoto, openHex, closeSource } = usePickerSource(route.params);
  useBackButton(closeSource, useIsFocused() && source !== null);

  if (!source) return <SourceChooser onOpenPhoto={openPhoto} onOpenHex={openHex} />;
  if (source.hex) return <HexPicker hex={source.hex} onClose={closeSource} />;
  return <PhotoPicker key={source.image.path} source={source} onClose={closeSource} />;
}
