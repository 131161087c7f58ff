import { SafeAreaProvider } from 'react-native-safe-area-context';
import { appearance } from './appearance';
import { archive } from './archive';
import { camera } from './camera/camera';
import { catalogLoader } from './catalogLoader';
import { clipboard } from './clipboard';
import { documents } from './documents';
import { files } from './files';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageDecoder } from './imageDecoder/imageDecoder';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { locale } from './locale';
import { textRecognizer } from './textRecognizer/textRecognizer';

/** Returns the `services` prop of App for Android and iOS. Paths have no URI scheme. */
export function createNativeServices() {
  return {
    appearance,
    archive,
    camera,
    catalogLoader,
    clipboard,
    documents,
    files,
    gallery,
    haptics,
    imageDecoder,
    keyValueStorage,
    links,
    locale,
    safeArea: { Provider: SafeAreaProvider },
    textRecognizer,
  };
}
