import path from 'node:path';
import { PROJECT_ROOT } from '../../test/browser/support/baseConfig';

export const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_ROOT,
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots',
);
