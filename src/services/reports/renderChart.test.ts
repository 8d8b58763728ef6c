import {TEST_FORMATTER} from '../../../dev/testing/testReports';
import type {ChartData} from '../../types/chartData';
import {renderChart} from './renderChart';

function renderBars(values: number[]): string {
  const series = [{name: 'Profit', color: 'green', values}];
  const chart: ChartData = {kind: 'bars', labels: values.map(() => 'Mar'), series};
  return renderChart(chart, TEST_FORMATTER)!.markup;
}

function renderDonut(...slices: [string, number][]): string | undefined {
  const chart: ChartData = {
    kind: 'donut',
    slices: slices.map(([name, value]) => ({name, value, color: 'green'})),
  };
  return renderChart(chart, TEST_FORMATTER)?.markup;
}

function listBars(markup: string): {y: number; height: number}[] {
  const matches = markup.matchAll(/<rect[^>]* y="(.*?)"[^>]* height="(.*?)"/g);
  return [...matches].map(([, y, height]) => ({y: Number(y), height: Number(height)}));
}

test('the heights of bars are in proportion to their amounts', () => {
  const [small, large] = listBars(renderBars([10_000, 30_000]));

  expect(large.height).toBeCloseTo(3 * small.height);
});

test('a negative bar starts where a positive one ends', () => {
  const [profit, loss] = listBars(renderBars([10_000, -4000]));

  expect(loss.y).toBeCloseTo(profit.y + profit.height);
});

test('the axis spans the amounts in round steps', () => {
  expect(renderBars([73_412, -9000]).match(/−?£[\d,]+/g)).toEqual([
    '−£500',
    '£0',
    '£500',
    '£1,000',
  ]);
});

test('amounts that are all zero draw flat bars', () => {
  expect(listBars(renderBars([0]))[0].height).toBe(0);
});

test('a donut leaves out a slice that is not positive', () => {
  expect(renderDonut(['Rent', 100], ['Refunds', -50])).not.toContain('Refunds');
});

test('a donut without a positive slice is not drawn', () => {
  expect(renderDonut(['Refunds', -50])).toBeUndefined();
});
