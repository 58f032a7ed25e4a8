import { useRef, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import { nextBatch } from '@/data/engine/live/result-batches';
import type { Action } from '@/data/engine/store/change';
import type { Outcome } from '@/data/engine/store/store';
import type { Problems } from '@/domain/problems';
import { useText } from '@/i18n';
import { useLatest } from '@/ui/use-latest';

import { reportRefusal, reportSuccess, withRetry } from './feedback';

interface ActionOptions<Args extends unknown[], Value> {
  /** Shown once it is saved. XP is shown with or without it. */
  message?: string | ((value: Value, ...args: Args) => string | undefined);
  /** Shows the message in the snackbar, with Undo. */
  undo?: boolean;
  /** Shows no toast, for an action whose next screen tells of it and of its XP. */
  quiet?: boolean;
  /** Called once it is saved: this is how a form leaves. */
  onSaved?: (value: Value) => void;
}

export type ActionOutcome<Value> = Outcome<Value> | { ok: false; refusal: { kind: 'repeated' } };
export type FieldErrors = Partial<Record<string, string>>;

export interface ActionHandle<Args extends unknown[], Value> {
  /** Never changes and never rejects. */
  run: (...args: Args) => Promise<ActionOutcome<Value>>;
  /** The last refusal's messages by field. If nothing reads them, the first shows as a toast. */
  readonly errors: FieldErrors;
  /** Shows problems found before running, such as an unreadable amount. `{}` clears them. */
  setProblems: (problems: Problems) => void;
}

const NO_PROBLEMS: Problems = {};

/** Runs an action and tells the user how it went: toasts, Undo, the paywall, or Retry. */
export function useAction<Args extends unknown[], Value>(
  action: Action<Args, Value>,
  { message, undo = false, quiet = false, onSaved }: ActionOptions<Args, Value> = {},
): ActionHandle<Args, Value> {
  const store = useStore();
  const { format } = useText();
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const running = useRef<string | null>(null);
  const errorsRead = useRef(false);

  const run = useLatest(async (...args: Args): Promise<ActionOutcome<Value>> => {
    // Only the same call is a double tap: ticking two rows in quick succession is not.
    const call = JSON.stringify(args);
    if (running.current === call) {
      return { ok: false, refusal: { kind: 'repeated' } };
    }
    running.current = call;
    const outcome = await withRetry(() => store.run(action, ...args));
    // A form that closed now would uncover the old figures for a frame.
    await nextBatch();
    if (running.current === call) {
      running.current = null;
    }
    setProblems(
      !outcome.ok && outcome.refusal.kind === 'invalid' ? outcome.refusal.problems : NO_PROBLEMS,
    );
    if (outcome.ok) {
      reportSuccess(
        store,
        outcome,
        typeof message === 'function' ? message(outcome.value, ...args) : message,
        undo,
        quiet,
      );
      onSaved?.(outcome.value);
    } else {
      reportRefusal(outcome.refusal, errorsRead.current);
    }
    return outcome;
  });

  return {
    run,
    setProblems,
    get errors() {
      errorsRead.current = true;
      return Object.fromEntries(
        Object.entries(problems).map(([field, problem]) => [
          field,
          problem && format.problem(problem),
        ]),
      );
    },
  };
}
