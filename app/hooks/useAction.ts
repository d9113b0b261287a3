import {type FieldErrors, fieldErrorsOf} from '@journal/core/input/fieldErrors';
import {useRef, useState} from 'react';
import {ZodError} from 'zod';

type Outcome = {
  isBusy: boolean;
  fieldErrors: FieldErrors;
  /** Why it failed, when no field is to blame. */
  failure: string | null;
};

type Action<Args extends unknown[]> = Outcome & {run: (...args: Args) => Promise<void>};

const AT_REST: Outcome = {isBusy: false, fieldErrors: {}, failure: null};

function outcomeOf(error: unknown): Outcome {
  if (error instanceof ZodError) return {...AT_REST, fieldErrors: fieldErrorsOf(error)};
  const {fields: fieldErrors = {}, message} = error as Error & {fields?: FieldErrors};
  return {...AT_REST, fieldErrors, failure: Object.keys(fieldErrors).length ? null : message};
}

/** Runs a button's work once at a time, and turns what it throws into messages. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown): Action<Args> {
  const [outcome, setOutcome] = useState(AT_REST);
  // State would be stale for the second tap of a double tap.
  const isRunning = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setOutcome({...AT_REST, isBusy: true});
    try {
      await work(...args);
      setOutcome(AT_REST);
    } catch (error) {
      setOutcome(outcomeOf(error));
    } finally {
      isRunning.current = false;
    }
  };
  return {...outcome, run};
}
