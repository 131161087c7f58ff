import { VisionCamera } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/doubles/reactNativeFs'),
);
jest.mock('react-native-vision-camera', () => require('../../../test/native/doubles/visionCamera'));

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('hasPermission for the status %s is %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.hasPermission()).toBe(expected);
});

test.each([true, false])('requestPermission resolves with the response %s', async isGranted => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(isGranted);
});
