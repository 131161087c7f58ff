import mapValues from 'lodash/mapValues';

const SYNCHRONOUS_METHODS = ['getFileUri'];

/** Makes chosen calls to wrapped services reject before they have any effect. */
export function createFailureInjector() {
  let activeFailure = null;

  /**
   * Fails call number `callNumber` (from 1), counted from now. With `isPermanent`, every later call
   * fails too, as if the process had ended. `methodPattern` limits the calls that count, and is
   * tested against names such as `files.moveFile`. `hasFailed` of the result tells whether the
   * call was reached.
   */
  function injectFailure({ callNumber = 1, isPermanent = false, methodPattern = /./ } = {}) {
    activeFailure = { callNumber, isPermanent, methodPattern, callCount: 0, hasFailed: false };
    return activeFailure;
  }

  function clearFailure() {
    activeFailure = null;
  }

  function throwIfInjected(methodName) {
    if (!activeFailure?.methodPattern.test(methodName)) return;
    activeFailure.callCount += 1;
    const { callCount, callNumber, isPermanent } = activeFailure;
    if (callCount === callNumber || (isPermanent && callCount > callNumber)) {
      activeFailure.hasFailed = true;
      throw new Error(`Injected failure at call ${callCount}, ${methodName}`);
    }
  }

  function wrapService(serviceName, service) {
    return mapValues(service, (member, name) => {
      if (typeof member !== 'function' || SYNCHRONOUS_METHODS.includes(name)) return member;
      return async (...args) => {
        throwIfInjected(`${serviceName}.${name}`);
        return member(...args);
      };
    });
  }

  return { injectFailure, clearFailure, wrapService };
}
