import isEqual from 'lodash/isEqual';

export function assertEqual(actual, expected) {
  if (!isEqual(actual, expected)) {
    throw new Error(`Expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}.`);
  }
}

export function assertAtLeast(actual, minimum) {
  if (!(actual >= minimum)) throw new Error(`Expected at least ${minimum}, received ${actual}.`);
}

/** Runs `{name: check}` in order and returns `[{name, error?}]`. A check fails by throwing. */
export async function collectCheckResults(checkByName) {
  const results = [];
  for (const [name, runCheck] of Object.entries(checkByName)) {
    try {
      await runCheck();
      results.push({ name });
    } catch (error) {
      results.push({ name, error: error.stack ?? String(error) });
    }
  }
  return results;
}
