import type {Formatter} from '../../utils/formatter';
import type {Report} from './report';

export interface Change {
  direction: 'up' | 'down' | 'level';
  /** Null when the change is neither good nor bad news. */
  isGood: boolean | null;
  text: string;
}

/** A percentage above this says less than the amount does. */
const MAX_PERCENT = 999;

/** Describes the headline's change; null when there is nothing to compare it with. */
export function describeChange(
  {headline, comparison, isRiseGood}: Pick<Report, 'headline' | 'comparison' | 'isRiseGood'>,
  formatter: Formatter,
): Change | null {
  const {amount, previous} = headline.figure;
  if (!comparison || !previous || previous.amount === 0) {
    return null;
  }
  const difference = amount - previous.amount;
  if (difference === 0) {
    return {direction: 'level', isGood: null, text: `The same as ${comparison.description}`};
  }
  const percent = Math.round((100 * Math.abs(difference)) / previous.amount);
  const isPercentMeaningful = amount >= 0 && percent >= 1 && percent <= MAX_PERCENT;
  const size = isPercentMeaningful ? `${percent}%` : formatter.formatMoney(Math.abs(difference));
  const direction = difference > 0 ? 'up' : 'down';
  return {
    direction,
    isGood: isRiseGood === undefined ? null : isRiseGood === (direction === 'up'),
    text: `${size} ${direction} on ${comparison.description}`,
  };
}
