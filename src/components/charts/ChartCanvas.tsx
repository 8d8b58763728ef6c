// The only module that imports ECharts' code. Chart requires it when it first draws.
import {BarChart, LineChart, PieChart} from 'echarts/charts';
import {GridComponent} from 'echarts/components';
import {EChartsType, init, use as registerExtensions} from 'echarts/core';
import {ReactNode, useEffect, useMemo, useRef} from 'react';
import type {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useColors} from '../../theme';
import type {ChartData} from '../../types/chartData';
import {createChartOption} from './chartOptions';

interface ChartCanvasProps {
  data: ChartData;
  width: number;
  height: number;
}

registerExtensions([BarChart, LineChart, PieChart, GridComponent]);

export function ChartCanvas({data, width, height}: ChartCanvasProps): ReactNode {
  const {charts} = usePlatform();
  const colors = useColors();
  const formatter = useFormatter();
  const isAnimated = !useReducedMotion();
  const {Surface, renderer} = useMemo(() => charts.loadSurface(), [charts]);
  const surface = useRef<View>(null);
  const chart = useRef<EChartsType>(null);

  useEffect(() => {
    registerExtensions(renderer);
    // ECharts declares a DOM element, and passes it to the renderer, which accepts its own surface.
    const element = surface.current as unknown as Parameters<typeof init>[0];
    const instance = init(element, null, {renderer: 'svg', width, height});
    chart.current = instance;
    return () => instance.dispose();
  }, [renderer, width, height]);

  useEffect(() => {
    const option = createChartOption(data, colors, formatter, isAnimated);
    chart.current?.setOption(option, {notMerge: true});
  }, [data, colors, formatter, isAnimated, renderer, width, height]);

  return <Surface ref={surface} />;
}
