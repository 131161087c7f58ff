import { useImperativeHandle, useRef } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import { moveToTemporaryDirectory } from '../temporaryFiles';
import { BackCamera } from './BackCamera';

// The default container on iOS is HEIC, which Skia cannot decode.
const OUTPUT_OPTIONS = { containerFormat: 'jpeg', targetResolution: CommonResolutions.FHD_4_3 };

/** `ref` receives capturePhoto(), which resolves with the path of a JPEG, and focusAt({x, y}). */
export function PhotoCameraView({ ref, ...cameraProps }) {
  const output = usePhotoOutput(OUTPUT_OPTIONS);
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      return moveToTemporaryDirectory(filePath, '.jpg');
    },
    focusAt: point => cameraRef.current.focusAt(point),
  }));

  return <BackCamera {...cameraProps} ref={cameraRef} output={output} />;
}
