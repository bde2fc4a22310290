import { useRef, useState } from 'react';

/** Runs one named task at a time, and ignores a task that is started while another is running. */
export function useExclusiveTask<Name extends string>() {
  const [runningTask, setRunningTask] = useState<Name | null>(null);
  // A second tap can arrive before the render that disables its control.
  const isRunning = useRef(false);

  /** `task` handles its own failures. */
  function startTask(name: Name, task: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTask(name);
    void task().finally(() => {
      isRunning.current = false;
      setRunningTask(null);
    });
  }

  return { runningTask, startTask };
}
