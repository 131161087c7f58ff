// Runs inside the Hermes VM. runOnHermes.js defines `hermesJob` ahead of the bundle.

import './installVmGlobals';
import mapValues from 'lodash/mapValues';

async function runSuite(loaderBySuiteName, { suiteName, catalogJson, paintListBytes }) {
  const suite = loaderBySuiteName[suiteName]();
  return suite.runSuite({
    catalogData: JSON.parse(catalogJson),
    paintListFiles: mapValues(paintListBytes, bytes => Uint8Array.from(bytes)),
  });
}

/** Runs the job's suite, prints its outcome as the last line of output and stops the VM. */
export function startSuite(loaderBySuiteName) {
  runSuite(loaderBySuiteName, globalThis.hermesJob)
    .then(
      results => ({ results }),
      error => ({ error: error.stack ?? String(error) }),
    )
    .then(outcome => {
      globalThis.print(JSON.stringify(outcome));
      setTimeout(globalThis.quit, 0);
    });
}
