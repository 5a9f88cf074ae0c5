import { useRef, useState } from 'react';

import { ApiFailure, messageOf } from '@/data/api-failure';

export interface Submission<Action> {
  /** The action under way. */
  busy: Action | null;
  /** The last failure, unless it is shown at its field. */
  problem: string | null;
  run(action: Action, work: () => Promise<unknown>): Promise<void>;
  dismiss(): void;
}

interface Form {
  getValues(): object;
  setError(name: string, error: { message: string }, options: { shouldFocus: boolean }): void;
}

/** Runs one of a screen's actions at a time. A refusal that names a field goes to that field. */
export function useSubmission<Action extends string>(form?: Form): Submission<Action> {
  const [busy, setBusy] = useState<Action | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const isRunning = useRef(false);

  function show(error: unknown): void {
    const field = error instanceof ApiFailure ? error.field : undefined;
    if (form && field && field in form.getValues()) {
      form.setError(field, { message: messageOf(error) }, { shouldFocus: true });
    } else {
      setProblem(messageOf(error));
    }
  }

  async function run(action: Action, work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(action);
    setProblem(null);
    await work().catch(show);
    isRunning.current = false;
    setBusy(null);
  }

  return { busy, problem, run, dismiss: () => setProblem(null) };
}
