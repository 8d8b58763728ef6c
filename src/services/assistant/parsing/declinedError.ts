import type {DeclinedIntent} from '../intents';
import type {Prompt} from '../query';

/** Why a question gets no figure. */
export type Refusal =
  | {
      reason:
        | DeclinedIntent
        | 'forecast'
        | 'payables'
        | 'unclear'
        | 'tooLong'
        | 'unclearPeriod'
        | 'modelUnavailable';
    }
  | {reason: 'unknownWords' | 'unsupportedWords' | 'notCustomer'; text: string}
  | {reason: 'ambiguousName'; text: string; choices: Prompt[]};

/** Thrown when a question cannot be turned into a query with certainty. */
export class DeclinedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The question was declined with reason ${refusal.reason}`);
  }
}
