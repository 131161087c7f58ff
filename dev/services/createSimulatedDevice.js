import { createStore } from 'zustand/vanilla';

const DEFAULT_STATE = {
  isDiskFull: false,
  isCameraDenied: false,
  hasCamera: true,
  isGalleryDenied: false,
  hasSystemBars: true,
  labelText: '',
  /** `{code}`; each new object is one scan. */
  lastScan: null,
};

/** The conditions of the simulated phone, which stand-ins read and controls or tests change. */
export function createSimulatedDevice() {
  const store = createStore(() => DEFAULT_STATE);
  return { ...store, feedBarcode: code => store.setState({ lastScan: { code } }) };
}
