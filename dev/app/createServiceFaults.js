import get from 'lodash/get';
import set from 'lodash/set';
import { AppError } from '../../src/utils/AppError';

/** Holds the app in a loading or failed state. `methodPath` is a name such as `files.copyFile`. */
export function createServiceFaults(services) {
  const originalMethods = new Map();

  function replaceMethod(methodPath, replacement) {
    const method = get(services, methodPath);
    if (!method) throw new Error(`methodPath "${methodPath}" is not a service method`);
    if (!originalMethods.has(methodPath)) originalMethods.set(methodPath, method);
    set(services, methodPath, replacement);
  }

  function stallMethod(methodPath) {
    replaceMethod(methodPath, () => new Promise(() => {}));
  }

  function failMethod(methodPath, errorCode) {
    replaceMethod(methodPath, async () => {
      const message = `Simulated failure of ${methodPath}`;
      throw errorCode ? new AppError(errorCode, message) : new Error(message);
    });
  }

  function restoreMethods() {
    originalMethods.forEach((method, methodPath) => set(services, methodPath, method));
  }

  return { stallMethod, failMethod, restoreMethods };
}
