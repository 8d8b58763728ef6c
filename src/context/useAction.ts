import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {describeError} from '../components/describeError';
import {showErrorToast} from '../components/toast';
import {CancelledError} from '../utils/progress';

interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Returns the user's words for an error of this feature, or nothing for the general message. */
  describeError?: (error: unknown) => string | null | undefined;
  /** Shows the failure in place of the error toast, for example beside a field. */
  onError?: (message: string, error: unknown) => void;
  /** Accepts a call while another is pending, as the rows of a list need. */
  allowsOverlap?: boolean;
}

export interface Action<Input> {
  /** Never rejects. It also works after its screen has closed, as an Undo needs. */
  run: (input: Input) => Promise<void>;
  isPending: boolean;
}

/** Runs a user action: ignores a double tap, reports a failure, and refreshes all queries. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input> {
  const queryClient = useQueryClient();
  const pendingCount = useRef(0);
  const [isPending, setIsPending] = useState(false);

  async function run(input: Input): Promise<void> {
    if (pendingCount.current > 0 && !options.allowsOverlap) {
      return;
    }
    pendingCount.current++;
    setIsPending(true);
    try {
      const result = await perform(input);
      options.onSuccess?.(result, input);
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        const showError = options.onError ?? showErrorToast;
        showError(options.describeError?.(error) ?? describeError(error), error);
      }
    }
    await queryClient.invalidateQueries();
    pendingCount.current--;
    setIsPending(pendingCount.current > 0);
  }

  return {run, isPending};
}
