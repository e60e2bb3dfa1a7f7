import { useRef, useState } from 'react';

export const STEP_NAMES = ['date', 'rooms', 'priorities', 'summary'] as const;
export type StepName = (typeof STEP_NAMES)[number];

const DOUBLE_TAP_INTERVAL_MS = 300;

type QuizSteps = {
  stepName: StepName;
  /** Moves forward or back by one step. */
  changeStep: (offset: 1 | -1) => void;
  /** Wraps a handler to ignore the second tap of a double tap, which lands on the new step. */
  ignoreDoubleTap: (handler: () => void) => () => void;
};

export function useQuizSteps(): QuizSteps {
  const [stepName, setStepName] = useState<StepName>('date');
  const lastChangeTime = useRef(-Infinity);
  return {
    stepName,
    changeStep: (offset) => {
      lastChangeTime.current = performance.now();
      setStepName(STEP_NAMES[STEP_NAMES.indexOf(stepName) + offset] ?? stepName);
    },
    ignoreDoubleTap: (handler) => () => {
      if (performance.now() - lastChangeTime.current >= DOUBLE_TAP_INTERVAL_MS) handler();
    },
  };
}
