import type {ChartData} from '../../types/chartData';
import type {Formatter} from '../../utils/formatter';

/** Returns the chart's values as sentences for a screen reader. */
export function describeChart(data: ChartData, {formatMoney}: Formatter): string {
  if (data.kind === 'donut') {
    return data.slices.map(({name, value}) => `${name}: ${formatMoney(value)}.`).join(' ');
  }
  const sentences = data.labels.map((label, index) => {
    const amounts = data.series.map(
      ({name, values}) => `${name} ${formatMoney(values[index] ?? 0)}`,
    );
    return `${label}: ${amounts.join(', ')}.`;
  });
  return sentences.join(' ');
}
