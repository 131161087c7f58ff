import { HexPicker } from './HexPicker';
import { PhotoPicker } from './PhotoPicker';
import { SourceChooser } from './SourceChooser';
import { usePickerSource } from './usePickerSource';

/** The Picker tab. The param `photoId` opens that project photo. */
export function PickerScreen({ route }) {
  const { source, openPhoto, openHex, closeSource } = usePickerSource(route.params);

  if (!source) return <SourceChooser onOpenPhoto={openPhoto} onOpenHex={openHex} />;
  if (source.hex) return <HexPicker hex={source.hex} onClose={closeSource} />;
  // The key resets the tools. It also keeps React's development build from listing every byte of
  // `pixels`, which it does for a changed prop.
  return <PhotoPicker key={source.image.path} source={source} onClose={closeSource} />;
}
