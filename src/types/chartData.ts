// What a chart shows, as plain data. Values are amounts in minor units.

export interface ChartSeries {
  name: string;
  color: string;
  /** One value for each label of the chart. */
  values: number[];
  /** One colour for each value, in place of `color`. */
  valueColors?: string[];
}

export interface SeriesChartData {
  kind: 'bars' | 'lines';
  labels: string[];
  series: ChartSeries[];
}

export interface DonutChartData {
  kind: 'donut';
  /** A slice that is not positive is not drawn. */
  slices: {name: string; color: string; value: number}[];
}

export type ChartData = SeriesChartData | DonutChartData;
