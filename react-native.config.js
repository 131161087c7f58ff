// ML Kit sends diagnostics, which only Android can block. iOS uses AVFoundation and Vision instead.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
