import { useRef, useState } from 'react';

/**
 * Tracks one long task at a time. `runTask(task)` calls `task(setProgress)` unless another is
 * running. `progress` is null until the task reports 0 to 1; `error` is the last task's failure.
 */
export function useTransferTask() {
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);

  async function runTask(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(null);
    try {
      await task(setProgress);
    } catch (taskError) {
      setError(taskError);
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return { progress, error, runTask };
}
