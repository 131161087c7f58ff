import { act, render, screen } from '@testing-library/react-native';
import { hardware } from '../../../test/native/doubles/visionCamera';
import { BarcodeCameraView } from './BarcodeCameraView';

let mockPlatform;

jest.mock('react-native-vision-camera', () => require('../../../test/native/doubles/visionCamera'));
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  require('../../../test/native/doubles/visionCamera'),
);
jest.mock('./useBarcodeOutput', () => ({
  useBarcodeOutput: (...parameters) =>
    jest.requireActual(`./useBarcodeOutput.${mockPlatform}`).useBarcodeOutput(...parameters),
}));

const BARCODE = '8429551709507';

describe.each([
  ['android', ['ean-13', 'ean-8', 'upc-a']],
  ['ios', ['ean-13', 'ean-8']],
])('BarcodeCameraView on %s', (platform, expectedFormats) => {
  const onBarcodeScanned = jest.fn();

  beforeEach(async () => {
    mockPlatform = platform;
    onBarcodeScanned.mockClear();
    render(<BarcodeCameraView isActive onBarcodeScanned={onBarcodeScanned} onError={jest.fn()} />);
    await act(async () => {});
  });

  test('requests the retail barcode formats', () => {
    expect(hardware.output.formats).toEqual(expectedFormats);
  });

  test('reports the first decoded code of a frame', () => {
    hardware.output.emitCodes([undefined, BARCODE, '96385074']);

    expect(onBarcodeScanned.mock.calls).toEqual([[BARCODE]]);
  });

  test('ignores a frame without a decoded code', () => {
    hardware.output.emitCodes([undefined]);

    expect(onBarcodeScanned).not.toHaveBeenCalled();
  });

  test('keeps its output when the callbacks change', () => {
    const initialOutput = hardware.output;

    screen.rerender(
      <BarcodeCameraView isActive onBarcodeScanned={jest.fn()} onError={jest.fn()} />,
    );

    expect(hardware.output).toBe(initialOutput);
  });
});
