// Usage: npm run test:hermes [-- suiteName ...]

import path from 'node:path';
import { runOnHermes } from './runOnHermes';

const CHECK_DIRECTORY = path.join(__dirname, 'checks');

for (const { suiteName, results, error } of runOnHermes(CHECK_DIRECTORY, process.argv.slice(2))) {
  for (const result of results ?? [{ name: 'runSuite', error }]) {
    console.log(`${result.error ? 'FAIL' : 'pass'}  ${suiteName}: ${result.name}`);
    if (result.error) {
      console.log(result.error);
      process.exitCode = 1;
    }
  }
}
