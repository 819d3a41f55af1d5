import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { showToast } from '@/components/ui/toast';

import type { ReportStage, Stage } from './stages';

type StagedTask<Input, Result> = {
  /** Ignored while the task is running. */
  start: (input: Input) => void;
  reset: () => void;
  isRunning: boolean;
  /** Null until the running task reports its first stage. */
  stage: Stage | null;
  result: Result | undefined;
  error: Error | null;
};

/** Runs one instance of a long task, and keeps the screen open from its first stage to its end. */
export function useStagedTask<Result, Input = void>(
  runTask: (reportStage: ReportStage, input: Input) => Promise<Result>,
): StagedTask<Input, Result> {
  const [reportedStage, setReportedStage] = useState<Stage | null>(null);
  // A second press can arrive before `isPending` renders.
  const isRunningRef = useRef(false);

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: (input: Input) => runTask(setReportedStage, input),
    // The input or the result can hold every row of a backup.
    gcTime: 0,
    onSettled() {
      isRunningRef.current = false;
    },
  });
  const stage = isPending ? reportedStage : null;

  usePreventRemove(stage !== null, () =>
    showToast({ message: 'Wait for this to finish first', tone: 'warning' }),
  );

  function start(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      setReportedStage(null);
      mutate(input);
    }
  }

  return { start, reset, isRunning: isPending, stage, result: data, error };
}
