import { useRef, useState } from 'react';

interface ExclusiveTask<Name> {
  pendingTask: Name | null;
  /** Runs `task` unless another one is pending, so a double tap acts once. */
  runTask: (name: Name, task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [pendingTask, setPendingTask] = useState<Name | null>(null);
  const isLockedRef = useRef(false);

  async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setPendingTask(name);
    try {
      await task();
    } finally {
      isLockedRef.current = false;
      setPendingTask(null);
    }
  }

  return { pendingTask, runTask };
}
