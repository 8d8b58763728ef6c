import {useFormatter} from '../../context/BusinessContext';
import {Action, useAction} from '../../context/useAction';
import {describeInvoiceError} from './describeInvoiceError';

/** `useAction` with the user's words for the errors of invoice services. */
export function useInvoiceAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  options: Parameters<typeof useAction<Input, Result>>[1] = {},
): Action<Input> {
  const formatter = useFormatter();
  return useAction(perform, {
    describeError: error => describeInvoiceError(error, formatter),
    ...options,
  });
}
