import type {Formatter} from '../../../utils/formatter';
import {convertPercentToRate} from '../../../utils/money';

/** Returns the stored rate of a typed percentage, or an empty string when it is not a number. */
export function parsePercentInput(formatter: Formatter, text: string): string {
  // A percentage has no thousands, so "8.875" and "8,875" are both decimals in every locale.
  const percent = formatter.parseDecimalInput(
    formatter.formatDecimalInput(text.replace(',', '.').replace('%', '')),
  );
  return percent === null ? '' : convertPercentToRate(percent);
}
