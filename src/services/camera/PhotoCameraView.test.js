import fs from 'node:fs';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { listCacheEntries } from '../../../test/native/doubles/reactNativeFs';
import { Camera, hardware } from '../../../test/native/doubles/visionCamera';
import { files } from '../files';
import { PhotoCameraView } from './PhotoCameraView';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/doubles/reactNativeFs'),
);
jest.mock('react-native-vision-camera', () => require('../../../test/native/doubles/visionCamera'));

const POINT = { x: 10, y: 20 };

async function renderCamera(initialProps) {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn(), isActive: true };
  render(<PhotoCameraView {...props} {...initialProps} />);
  await act(async () => {});
  const updateProps = nextProps => screen.rerender(<PhotoCameraView {...props} {...nextProps} />);
  return { ...props, updateProps };
}

test('onReady reports the capabilities once the session runs', async () => {
  hardware.device = { hasTorch: true, supportsFocusMetering: false };

  const { onReady, onError } = await renderCamera();

  expect(onReady.mock.calls).toEqual([[{ hasTorch: true, supportsFocus: false }]]);
  expect(onError).not.toHaveBeenCalled();
});

test('without a camera it renders nothing and reports cameraUnavailable', async () => {
  hardware.device = undefined;

  const { onError } = await renderCamera();

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
  expect(onError.mock.calls).toMatchObject([[{ code: 'cameraUnavailable' }]]);
});

test('capturePhoto takes a JPEG of at most 2048 px without flash', async () => {
  const { ref } = await renderCamera();

  const captureOptions = JSON.parse(fs.readFileSync(await ref.current.capturePhoto()));

  expect(captureOptions).toMatchObject({ containerFormat: 'jpeg', flashMode: 'off', height: 1920 });
});

test('capturePhoto leaves one file, in the temporary directory', async () => {
  const { ref } = await renderCamera();

  const path = await ref.current.capturePhoto();

  expect(path.startsWith(files.temporaryDirectory)).toBe(true);
  expect(listCacheEntries()).toEqual([path]);
});

test('focusAt changes neither exposure nor white balance', async () => {
  const { ref } = await renderCamera();

  await ref.current.focusAt(POINT);

  expect(hardware.focusTo).toHaveBeenCalledWith(POINT, { modes: ['AF'] });
});

test('focusAt resolves when a later request cancels it', async () => {
  hardware.focusTo.mockRejectedValue(new Error('Cancelled by another request.'));
  const { ref } = await renderCamera();

  await expect(ref.current.focusAt(POINT)).resolves.toBeUndefined();
});

test('a fixed-focus camera without a torch receives neither request', async () => {
  hardware.device = { hasTorch: false, supportsFocusMetering: false };
  const { ref } = await renderCamera({ isTorchOn: true });

  await ref.current.focusAt(POINT);

  expect(hardware.focusTo).not.toHaveBeenCalled();
  expect(hardware.setTorchMode).not.toHaveBeenCalled();
});

test('the torch is not set while the session is stopped', async () => {
  await renderCamera({ isActive: false, isTorchOn: true });

  expect(hardware.setTorchMode).not.toHaveBeenCalled();
});

test('the torch is switched on again when the session restarts', async () => {
  const { updateProps } = await renderCamera({ isTorchOn: true });

  updateProps({ isTorchOn: true, isActive: false });
  updateProps({ isTorchOn: true, isActive: true });

  expect(hardware.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});
