import path from 'node:path';
import { PROJECT_ROOT } from './baseConfig';

const FIXTURE_DIRECTORY = path.join(PROJECT_ROOT, 'test/fixtures');

/** Drives what is outside the app: the simulated device, its pickers and its clipboard. */
export async function createDeviceDriver(page) {
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', url => openedUrls.push(url));
  await page.addInitScript(() => {
    window.open = url => window.recordOpenedUrl(url);
  });

  /** `file` is a path, absolute or from `directory`, or `{name, mimeType, buffer}`. */
  async function chooseFile(directory, file, openChooser) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
    const isPath = typeof file === 'string';
    await chooser.setFiles(isPath ? path.resolve(FIXTURE_DIRECTORY, directory, file) : file);
  }

  /** Call it once the app has opened the gallery. */
  function pickGalleryFile(file) {
    return chooseFile('images', file, () =>
      page.getByRole('button', { name: 'Choose a file…' }).tap(),
    );
  }

  /** Resolves to `{fileName, path}` of the document that `startSaving` makes the app save. */
  async function saveDocument(startSaving) {
    const [download] = await Promise.all([page.waitForEvent('download'), startSaving()]);
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  /** Calls `window.preview.<methodPath>` in the page. */
  function callPreview(methodPath, ...args) {
    return page.evaluate(
      call => call.keys.reduce((owner, key) => owner[key], window.preview)(...call.args),
      { keys: methodPath.split('.'), args },
    );
  }

  return {
    openedUrls,
    pickGalleryFile,
    pickDocument: (file, openPicker) => chooseFile('paint-lists', file, openPicker),
    saveDocument,
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    feedBarcode: code => callPreview('device.feedBarcode', code),
    setDeviceState: state => callPreview('device.setState', state),
    callService: (methodPath, ...args) => callPreview(`services.${methodPath}`, ...args),
    stallMethod: methodPath => callPreview('faults.stallMethod', methodPath),
    failMethod: (methodPath, errorCode) => callPreview('faults.failMethod', methodPath, errorCode),
    restoreMethods: () => callPreview('faults.restoreMethods'),
  };
}
