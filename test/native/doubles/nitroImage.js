// react-native-nitro-image. Node has no HEIC or AVIF codec, so this double reads files from
// createIsoMediaFile: a real file type box, which Skia rejects, followed by a JPEG.
import fs from 'node:fs';

const FILE_TYPE_BOX_LENGTH = 16;

export function createIsoMediaFile(brand, jpegBytes) {
  const fileTypeBox = Buffer.alloc(FILE_TYPE_BOX_LENGTH);
  fileTypeBox.writeUInt32BE(FILE_TYPE_BOX_LENGTH);
  fileTypeBox.write(`ftyp${brand}`, 4);
  return Buffer.concat([fileTypeBox, jpegBytes]);
}

async function loadFromFileAsync(path) {
  const bytes = fs.readFileSync(path);
  if (bytes.toString('latin1', 4, 8) !== 'ftyp') throw new Error(`Cannot decode ${path}.`);
  return {
    async saveToFileAsync(targetPath, format, quality) {
      expect(format).toBe('jpg');
      // The scale is 0 to 100, so a fraction would ruin the image.
      expect(quality).toBeGreaterThan(1);
      fs.writeFileSync(targetPath, bytes.subarray(FILE_TYPE_BOX_LENGTH));
    },
    dispose() {},
  };
}

export const Images = { loadFromFileAsync };
