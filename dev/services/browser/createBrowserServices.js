import { fullCatalogUrl } from '../../fullCatalogUrl';
import { sampleCatalogData } from '../../sampleCatalog/sampleCatalogData';
import { loadSamplePhoto } from '../../samplePhotos';
import { createImageDecoder } from '../createImageDecoder';
import { createMemoryFiles } from '../createMemoryFiles';
import { createMemoryKeyValueStorage } from '../createMemoryKeyValueStorage';
import { createSimulatedCamera } from '../createSimulatedCamera';
import { createSimulatedGallery } from '../createSimulatedGallery';
import { createZipArchive } from '../createZipArchive';
import { writeTemporaryFile } from '../writeTemporaryFile';
import { openBrowserDatabase } from './browserDatabase';
import { renderBarcodeScene, renderPhotoScene } from './cameraScenes';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createSafeArea } from './createSafeArea';
import { decodeImageOnCanvas } from './decodeImageOnCanvas';
import { selectFile } from './selectFile';
import { showSystemDialog } from './showSystemDialog';

/** Fails to load as an image, like a missing file on a phone. */
const MISSING_FILE_URI = 'data:,';
const objectUrlsByBytes = new WeakMap();

function createFileUri(_path, bytes) {
  if (!bytes) return MISSING_FILE_URI;
  if (!objectUrlsByBytes.has(bytes)) {
    objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
  }
  return objectUrlsByBytes.get(bytes);
}

async function loadCatalogData(catalog) {
  if (catalog === 'corrupt') return {};
  if (catalog === 'sample' || !fullCatalogUrl) return sampleCatalogData;
  return (await fetch(fullCatalogUrl)).json();
}

async function selectImageBytes() {
  const choice = await showSystemDialog('gallery');
  if (choice === 'file') return (await selectFile('image/*'))?.bytes;
  return choice ? loadSamplePhoto(choice) : null;
}

/** Returns the browser stand-in of every service. `catalog` is `full`, `sample` or `corrupt`. */
export async function createBrowserServices({ device, catalog }) {
  const isDiskFull = () => device.getState().isDiskFull;
  const storageDatabase = await openBrowserDatabase('storage');
  const fileDatabase = await openBrowserDatabase('files');
  const files = createMemoryFiles({ ...fileDatabase, isDiskFull, createFileUri });

  return {
    catalogLoader: { loadCatalogData: () => loadCatalogData(catalog) },
    keyValueStorage: createMemoryKeyValueStorage({ ...storageDatabase, isDiskFull }),
    files,
    archive: createZipArchive(files),
    imageDecoder: createImageDecoder(files, decodeImageOnCanvas),
    gallery: createSimulatedGallery({ device, files, selectImageBytes }),
    camera: createSimulatedCamera({
      device,
      capturePhoto: async () =>
        writeTemporaryFile(files, 'camera.jpg', await loadSamplePhoto('daylight')),
      renderPhotoScene,
      renderBarcodeScene,
    }),
    textRecognizer: { recognizeText: async () => device.getState().labelText },
    documents: createBrowserDocuments(files),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    links: {
      openUrl: async url => window.open(url, '_blank', 'noopener'),
      openSettings: () => showSystemDialog('system-settings'),
    },
    locale: { getLanguageTags: () => [...navigator.languages] },
    appearance: { setTheme: () => {} },
    haptics: { triggerLightImpact: () => {} },
    safeArea: createSafeArea(device),
  };
}
