import TextRecognition from '@react-native-ml-kit/text-recognition';
import { convertPathToUri } from '../fileUri';

export async function readImageText(path) {
  const { text } = await TextRecognition.recognize(convertPathToUri(path));
  return text;
}
