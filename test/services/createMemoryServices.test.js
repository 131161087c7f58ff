import { act, render } from '@testing-library/react-native';
import { createMemoryServices } from './createMemoryServices';

test('a queued gallery image decodes to its color', async () => {
  const { controls, gallery, imageDecoder } = createMemoryServices();
  controls.queueGalleryImage({ hex: '#FF8000' });

  const image = await imageDecoder.decodeImage(await gallery.pickPhoto());

  expect([...image.pixels.slice(0, 4)]).toEqual([255, 128, 0, 255]);
});

test('injectFailure rejects only the chosen call', async () => {
  const { controls, files, keyValueStorage } = createMemoryServices();
  controls.injectFailure({ callNumber: 2 });

  await files.writeText('/documents/a.txt', 'a');
  await expect(keyValueStorage.setMany({ key: 'value' })).rejects.toThrow('Injected failure');

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

test('a full disk rejects file and storage writes', async () => {
  const { controls, files, keyValueStorage } = createMemoryServices();

  controls.setDeviceState({ isDiskFull: true });

  await expect(files.writeText('/documents/a.txt', 'a')).rejects.toThrow('ENOSPC');
  await expect(keyValueStorage.setMany({ key: 'value' })).rejects.toThrow('SQLITE_FULL');
});

test('feedBarcode reaches only an active camera view', () => {
  const { controls, camera } = createMemoryServices();
  const onBarcodeScanned = jest.fn();
  const view = render(<camera.BarcodeCameraView isActive onBarcodeScanned={onBarcodeScanned} />);

  act(() => controls.feedBarcode('1'));
  view.rerender(<camera.BarcodeCameraView isActive={false} onBarcodeScanned={onBarcodeScanned} />);
  act(() => controls.feedBarcode('2'));

  expect(onBarcodeScanned.mock.calls).toEqual([['1']]);
});
