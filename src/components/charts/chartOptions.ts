import type {BarSeriesOption, LineSeriesOption, PieSeriesOption} from 'echarts/charts';
import type {GridComponentOption} from 'echarts/components';
import type {ComposeOption} from 'echarts/core';
import {Colors, FONT_FAMILY} from '../../theme/tokens';
import type {ChartData, ChartSeries, DonutChartData, SeriesChartData} from '../../types/chartData';
import type {Formatter} from '../../utils/formatter';

export type ChartOption = ComposeOption<
  BarSeriesOption | LineSeriesOption | PieSeriesOption | GridComponentOption
>;

const ANIMATION_MS = 400;
const BAR_RADIUS = 3;
const MAX_POINTS_WITH_SYMBOLS = 13;
const MAX_LABELS_WITHOUT_GAPS = 6;
const SCALES = [
  {factor: 1e9, suffix: 'bn'},
  {factor: 1e6, suffix: 'm'},
  {factor: 1e3, suffix: 'k'},
];

/** Returns an axis label such as "£2.5k" for `amount` in minor units. */
export function formatAxisAmount(amount: number, formatter: Formatter): string {
  const magnitude = Math.abs(amount) / 10 ** formatter.minorDigits;
  const {factor = 1, suffix = ''} = SCALES.find(scale => magnitude >= scale.factor) ?? {};
  const digits = formatter.formatDecimalInput(String(Number((magnitude / factor).toFixed(2))));
  // Replacing the digit of a formatted zero keeps the symbol where the locale puts it.
  const label = formatter.formatMoney(0, {isRounded: true}).replace('0', digits + suffix);
  return amount === 0 ? '0' : `${amount < 0 ? '−' : ''}${label}`;
}

function createBars({name, color, values, valueColors}: ChartSeries): BarSeriesOption {
  return {
    type: 'bar',
    name,
    barMaxWidth: valueColors ? 40 : 22,
    barGap: '12%',
    barCategoryGap: '36%',
    data: values.map((value, index) => ({
      value,
      itemStyle: {color: valueColors?.[index] ?? color, borderRadius: BAR_RADIUS},
    })),
  };
}

function createLine({name, color, values}: ChartSeries): LineSeriesOption {
  return {
    type: 'line',
    name,
    color,
    data: values,
    symbol: values.length > MAX_POINTS_WITH_SYMBOLS ? 'none' : 'circle',
    symbolSize: 6,
    showAllSymbol: true,
    lineStyle: {width: 2.5},
  };
}

function createSeriesOption(
  data: SeriesChartData,
  colors: Colors,
  formatter: Formatter,
): ChartOption {
  const labelStyle = {color: colors.secondary, fontFamily: FONT_FAMILY, fontSize: 11};
  return {
    grid: {top: 10, right: 4, bottom: 2, left: 2, outerBoundsMode: 'same'},
    xAxis: {
      type: 'category',
      data: data.labels,
      axisLine: {show: false},
      axisTick: {show: false},
      axisLabel: {
        ...labelStyle,
        hideOverlap: true,
        interval: data.labels.length <= MAX_LABELS_WITHOUT_GAPS ? 0 : 'auto',
      },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: 10 ** formatter.minorDigits,
      splitLine: {lineStyle: {color: colors.divider}},
      axisLabel: {...labelStyle, formatter: amount => formatAxisAmount(amount, formatter)},
    },
    series: data.kind === 'bars' ? data.series.map(createBars) : data.series.map(createLine),
  };
}

function createDonutOption({slices}: DonutChartData, colors: Colors): ChartOption {
  const drawnSlices = slices.filter(slice => slice.value > 0);
  const series: PieSeriesOption = {
    type: 'pie',
    radius: ['75%', '100%'],
    padAngle: drawnSlices.length > 1 ? 1.5 : 0,
    minAngle: 3,
    label: {show: false},
    emptyCircleStyle: {color: colors.divider},
    data: drawnSlices.map(({name, color, value}) => ({name, value, itemStyle: {color}})),
  };
  return {series: [series]};
}

export function createChartOption(
  data: ChartData,
  colors: Colors,
  formatter: Formatter,
  isAnimated: boolean,
): ChartOption {
  return {
    animation: isAnimated,
    animationDuration: ANIMATION_MS,
    animationDurationUpdate: ANIMATION_MS,
    ...(data.kind === 'donut'
      ? createDonutOption(data, colors)
      : createSeriesOption(data, colors, formatter)),
  };
}
