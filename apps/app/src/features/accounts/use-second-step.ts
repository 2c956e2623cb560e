import { ApiError } from '@timesheet/core/api/error';
import { useState } from 'react';

/** Whether the server has asked for a second factor, and a `catch` that takes only that question. */
export function useSecondStep(): [isAsked: boolean, askOrThrow: (error: unknown) => void] {
  const [isAsked, setAsked] = useState(false);
  function askOrThrow(error: unknown): void {
    const isQuestion = error instanceof ApiError && error.problem === 'second_factor_required';
    if (isAsked || !isQuestion) throw error;
    setAsked(true);
  }
  return [isAsked, askOrThrow];
}
