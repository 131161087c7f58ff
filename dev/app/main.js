import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { seedFirstLaunch } from '../demo/seedFirstLaunch';
import { clearBrowserData } from '../services/browser/browserDatabase';
import { createBrowserServices } from '../services/browser/createBrowserServices';
import { createSimulatedDevice } from '../services/createSimulatedDevice';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { createServiceFaults } from './createServiceFaults';
import { readLaunchOptions } from './readLaunchOptions';
import { simulateFontScale } from './simulateFontScale';
import { simulateSwipeScrolling } from './simulateSwipeScrolling';
import { simulateTwoFingerGestures } from './simulateTwoFingerGestures';

const options = readLaunchOptions();
const device = createSimulatedDevice();

// The interface that the frame's controls and the browser tests use.
window.preview = { device, clearData: clearBrowserData, computeDeltaE };

async function startApp() {
  const services = await createBrowserServices({ device, catalog: options.catalog });
  await Promise.all([...document.fonts].map(font => font.load()));
  await seedFirstLaunch(services, options);
  device.setState(options.device ?? {});

  const faults = createServiceFaults(services);
  if (options.stalledMethod) faults.stallMethod(options.stalledMethod);
  if (options.failingMethod) faults.failMethod(options.failingMethod);
  if (options.fontScale !== 1) simulateFontScale(options.fontScale);
  simulateSwipeScrolling();
  simulateTwoFingerGestures();
  cancelClickAfterDrag();

  createRoot(document.getElementById('root')).render(<App services={services} />);
  Object.assign(window.preview, { services, faults });
}

startApp();
