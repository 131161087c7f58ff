import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchImageLibrary } from 'react-native-image-picker';
import { CachesDirectoryPath, listCacheEntries } from '../../test/native/doubles/reactNativeFs';
import { files } from './files';
import { gallery } from './gallery';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/doubles/reactNativeFs'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET_PATH = `${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`;
const UNREPORTED_COPY_PATH = `${CachesDirectoryPath}/rn_image_picker_lib_temp_2.jpg`;
const ASSET_RESPONSE = { assets: [{ uri: pathToFileURL(ASSET_PATH).href }] };

// Utils.java copies the photo once for the asset and once more in getOriginalFilePath.
function simulateAndroidSelection() {
  fs.writeFileSync(ASSET_PATH, 'resized');
  fs.writeFileSync(UNREPORTED_COPY_PATH, 'original');
  launchImageLibrary.mockResolvedValue(ASSET_RESPONSE);
}

test('pickPhoto moves the photo to the temporary directory', async () => {
  simulateAndroidSelection();

  const path = await gallery.pickPhoto();

  expect(path.startsWith(files.temporaryDirectory)).toBe(true);
  expect(fs.readFileSync(path, 'utf8')).toBe('resized');
});

test('pickPhoto leaves no other copy of the photo', async () => {
  simulateAndroidSelection();

  const path = await gallery.pickPhoto();

  expect(listCacheEntries()).toEqual([path]);
});

test('pickPhoto requests 2048 px at full quality and no photo library permission', async () => {
  simulateAndroidSelection();

  await gallery.pickPhoto();

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options).toMatchObject({ maxWidth: 2048, maxHeight: 2048, quality: 1 });
  expect(options).not.toHaveProperty('includeExtra');
});

test('pickPhoto resolves with null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await gallery.pickPhoto()).toBeNull();
});

test.each([
  ['the permission error', { errorCode: 'permission' }, 'galleryDenied'],
  ['any other error', { errorCode: 'others', errorMessage: 'Unsupported' }, 'galleryFailed'],
  ['the URI of a missing file', ASSET_RESPONSE, 'galleryFailed'],
])('pickPhoto rejects when the picker returns %s', async (_, response, code) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(gallery.pickPhoto()).rejects.toMatchObject({ code });
});
