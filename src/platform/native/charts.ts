import type {ChartSurface} from '../charts';

export function loadSvgChartSurface(): ChartSurface {
  // The package's root export needs Skia; this one needs only react-native-svg.
  const svgChart: typeof import('@wuba/react-native-echarts/svgChart') = require('@wuba/react-native-echarts/svgChart');
  return {Surface: svgChart.default, renderer: svgChart.SVGRenderer};
}
