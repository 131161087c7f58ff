import { NativeModules } from 'react-native';

/** Calls the local pod in ios/VisionTextRecognizer. */
export function readImageText(path) {
  return NativeModules.VisionTextRecognizer.recognizeText(path);
}
