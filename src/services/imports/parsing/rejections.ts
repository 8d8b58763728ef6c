import type {Rejection} from '../statement';

export function rejectDate(text: string): Rejection {
  return {reason: text === '' ? 'missingDate' : 'invalidDate', value: text};
}

export function rejectAmount(text: string): Rejection {
  return {reason: text === '' ? 'missingAmount' : 'invalidAmount', value: text};
}
