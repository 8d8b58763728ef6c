// A report's chart as inline SVG for its PDF. ECharts cannot produce it, because the renderer that
// it has on a phone draws only into a mounted view.
import type {ChartData, ChartSeries, DonutChartData, SeriesChartData} from '../../types/chartData';
import {sumBy} from '../../utils/collections';
import type {Formatter} from '../../utils/formatter';
import {Html, html} from '../../utils/html';

export const CHART_STYLES = `
  figure { margin: 16pt 0 0; break-inside: avoid; }
  svg { display: block; font-size: 8px; }
  svg text { fill: #666666; }
  .legend { display: flex; justify-content: center; gap: 4pt 16pt; margin-top: 4pt; font-size: 9pt; }
  .legend i { display: inline-block; width: 7pt; height: 7pt; margin-right: 5pt; border-radius: 50%; }
  .donut { display: flex; justify-content: center; align-items: center; gap: 28pt; }
  .donut svg { flex: none; width: 130pt; height: 130pt; }
  .donut .legend { flex-direction: column; }
`;

const SIZE = {width: 520, height: 160};
const PLOT = {left: 64, top: 8, width: 452, height: 134};
const TICK_INTERVAL_COUNT = 4;
const MAX_LABEL_COUNT = 12;
const MAX_BAR_WIDTH = 28;
const BAR_GROUP_RATIO = 0.7;
const DONUT_RADIUS = 42;

/** Positions in the SVG's coordinates. */
interface Scale {
  /** The width of one label's column. */
  bandWidth: number;
  getX(labelIndex: number): number;
  getY(amount: number): number;
}

/** Returns evenly spaced round amounts that span `amounts` and zero, at least `minStep` apart. */
function listTicks(amounts: number[], minStep: number): number[] {
  const min = Math.min(0, ...amounts);
  const max = Math.max(minStep, ...amounts);
  const exactStep = Math.max(minStep, (max - min) / TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= exactStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({length}, (_, index) => (firstIndex + index) * step);
}

function createScale(ticks: number[], labelCount: number): Scale {
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const bandWidth = PLOT.width / labelCount;
  return {
    bandWidth,
    getX: labelIndex => PLOT.left + (labelIndex + 0.5) * bandWidth,
    getY: amount => PLOT.top + (PLOT.height * (max - amount)) / (max - min),
  };
}

function renderBars(series: ChartSeries[], {bandWidth, getX, getY}: Scale): Html[] {
  const barWidth = Math.min(MAX_BAR_WIDTH, (BAR_GROUP_RATIO * bandWidth) / series.length);
  return series.flatMap(({values, color, valueColors}, seriesIndex) =>
    values.map(
      (amount, index) =>
        html`<rect
          x="${getX(index) + (seriesIndex - series.length / 2 + 0.05) * barWidth}"
          y="${getY(Math.max(0, amount))}"
          width="${0.9 * barWidth}"
          height="${Math.abs(getY(amount) - getY(0))}"
          rx="2"
          fill="${valueColors?.[index] ?? color}" />`,
    ),
  );
}

function renderLines(series: ChartSeries[], {getX, getY}: Scale): Html[] {
  return series.flatMap(({values, color}) => {
    const points = values.map((amount, index) => [getX(index), getY(amount)]);
    return [
      html`<polyline
        points="${points.join(' ')}"
        fill="none"
        stroke="${color}"
        stroke-width="2" />`,
      ...points.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="2.5" fill="${color}" />`),
    ];
  });
}

function renderLegend(items: {name: string; color: string}[]): Html {
  return html`<figcaption class="legend">
    ${items.map(({name, color}) => html`<span><i style="background: ${color}"></i>${name}</span>`)}
  </figcaption>`;
}

function renderSeriesChart({kind, labels, series}: SeriesChartData, formatter: Formatter): Html {
  const amounts = series.flatMap(({values}) => values);
  const ticks = listTicks(amounts, 10 ** formatter.minorDigits);
  const scale = createScale(ticks, labels.length);
  const labelStep = Math.ceil(labels.length / MAX_LABEL_COUNT);
  const gridLines = ticks.map(
    amount =>
      html`<g transform="translate(${PLOT.left} ${scale.getY(amount)})">
        <line x2="${PLOT.width}" stroke="#e8e8e8" stroke-width="0.7" />
        <text x="-6" y="3" text-anchor="end"
          >${formatter.formatMoney(amount, {isRounded: true})}</text
        >
      </g>`,
  );
  const axisLabels = labels.flatMap((label, index) =>
    index % labelStep === 0
      ? html`<text x="${scale.getX(index)}" y="${SIZE.height - 4}" text-anchor="middle"
          >${label}</text
        >`
      : [],
  );
  return html`<figure>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}">
      ${gridLines} ${axisLabels} ${(kind === 'bars' ? renderBars : renderLines)(series, scale)}
    </svg>
    ${series.length > 1 && renderLegend(series)}
  </figure>`;
}

/** Each slice is one dash of a circle's outline. */
function renderDonut({slices}: DonutChartData): Html | null {
  const drawnSlices = slices.filter(({value}) => value > 0);
  const circumference = 2 * Math.PI * DONUT_RADIUS;
  const total = sumBy(drawnSlices, ({value}) => value);
  const arcs = drawnSlices.map(({value, color}, index) => {
    const precedingTotal = sumBy(drawnSlices.slice(0, index), slice => slice.value);
    return html`<circle
      r="${DONUT_RADIUS}"
      stroke="${color}"
      stroke-dasharray="${(circumference * value) / total} ${circumference}"
      transform="rotate(${(360 * precedingTotal) / total - 90})" />`;
  });
  return total === 0
    ? null
    : html`<figure class="donut">
        <svg viewBox="-50 -50 100 100" fill="none" stroke-width="14">${arcs}</svg>
        ${renderLegend(drawnSlices)}
      </figure>`;
}

export function renderChart(chart: ChartData, formatter: Formatter): Html | null {
  return chart.kind === 'donut' ? renderDonut(chart) : renderSeriesChart(chart, formatter);
}
