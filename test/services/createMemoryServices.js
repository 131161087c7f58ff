import { strToU8 } from 'fflate';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { sampleCatalogData } from '../../dev/sampleCatalog/sampleCatalogData';
import { createImageDecoder } from '../../dev/services/createImageDecoder';
import { createMemoryFiles } from '../../dev/services/createMemoryFiles';
import { createMemoryKeyValueStorage } from '../../dev/services/createMemoryKeyValueStorage';
import { createSimulatedCamera } from '../../dev/services/createSimulatedCamera';
import { createSimulatedDevice } from '../../dev/services/createSimulatedDevice';
import { createSimulatedGallery } from '../../dev/services/createSimulatedGallery';
import { createZipArchive } from '../../dev/services/createZipArchive';
import { writeTemporaryFile } from '../../dev/services/writeTemporaryFile';
import { createFailureInjector } from './createFailureInjector';
import { decodeTestImage, encodeTestImage } from './testImage';

function convertToBytes(content) {
  return typeof content === 'string' ? strToU8(content) : Uint8Array.from(content);
}

/**
 * Returns every service of the app, in memory, plus `controls` for the test. `overrides` replaces
 * whole services. The appearance, clipboard, links and haptics are `jest.fn`s. With an empty queue,
 * the gallery and the document picker report a cancellation and the camera captures a grey
 * image.
 */
export function createMemoryServices(overrides = {}) {
  const device = createSimulatedDevice();
  const isDiskFull = () => device.getState().isDiskFull;
  const files = createMemoryFiles({ isDiskFull });
  const { injectFailure, clearFailure, wrapService } = createFailureInjector();
  const galleryQueue = [];
  const cameraQueue = [];
  const documentQueue = [];
  const savedDocuments = [];

  async function pickDocument() {
    if (documentQueue.length === 0) return null;
    const { name, bytes } = documentQueue.shift();
    return { path: await writeTemporaryFile(files, name, bytes), name, size: bytes.length };
  }

  async function saveDocument({ path, fileName, mimeType }) {
    savedDocuments.push({ fileName, mimeType, bytes: await files.readBytes(path) });
    return true;
  }

  const services = {
    catalogLoader: { loadCatalogData: async () => sampleCatalogData },
    keyValueStorage: wrapService('keyValueStorage', createMemoryKeyValueStorage({ isDiskFull })),
    files: wrapService('files', files),
    archive: wrapService('archive', createZipArchive(files)),
    imageDecoder: createImageDecoder(files, bytes => ({
      ...decodeTestImage(bytes),
      jpegBytes: bytes,
    })),
    gallery: createSimulatedGallery({
      device,
      files,
      selectImageBytes: () => galleryQueue.shift(),
    }),
    camera: createSimulatedCamera({
      device,
      capturePhoto: () =>
        writeTemporaryFile(files, 'camera.jpg', encodeTestImage(cameraQueue.shift())),
    }),
    textRecognizer: { recognizeText: async () => device.getState().labelText },
    documents: { pickDocument, saveDocument },
    clipboard: { copyText: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn() },
    locale: { getLanguageTags: () => ['en-GB'] },
    appearance: { setTheme: jest.fn() },
    haptics: { triggerLightImpact: jest.fn() },
    safeArea: { Provider: SafeAreaProvider },
    ...overrides,
  };

  const controls = {
    injectFailure,
    clearFailure,
    savedDocuments,
    /** Wrap in `act`: it calls `onBarcodeScanned` of the active camera view once. */
    feedBarcode: device.feedBarcode,
    /** Sets `isDiskFull`, `isCameraDenied`, `hasCamera`, `isGalleryDenied` or `labelText`. */
    setDeviceState: device.setState,
    queueGalleryImage: image => galleryQueue.push(encodeTestImage(image)),
    queueGalleryFile: content => galleryQueue.push(convertToBytes(content)),
    queueCameraImage: image => cameraQueue.push(image),
    queueDocument: (name, content) => documentQueue.push({ name, bytes: convertToBytes(content) }),
    /** Resolves to a decoded image, as if it had been picked. */
    async createImage(image) {
      const sourcePath = await writeTemporaryFile(files, 'source.jpg', encodeTestImage(image));
      const decodedImage = await services.imageDecoder.decodeImage(sourcePath);
      await files.remove(sourcePath);
      return decodedImage;
    },
  };

  return { ...services, controls };
}
