import { VisionCamera } from 'react-native-vision-camera';
import { BarcodeCameraView } from './BarcodeCameraView';
import { PhotoCameraView } from './PhotoCameraView';

export const camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  BarcodeCameraView,
  PhotoCameraView,
};
