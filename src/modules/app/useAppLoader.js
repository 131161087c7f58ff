import { useEffect, useState } from 'react';
import { loadApp } from './loadApp';

/** Returns `{app, error, retry}`; `app` and `error` are both undefined while loading. */
export function useAppLoader(services) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    loadApp(services).then(
      app => isCurrent && setResult({ app }),
      error => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
