import {PropsWithChildren, ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/BusinessContext';
import type {ChartData} from '../../types/chartData';
import {describeChart} from './describeChart';

const SERIES_HEIGHT = 170;
const DONUT_HEIGHT = 204;
/** The width that fits inside the donut's ring. */
const DONUT_CENTRE_WIDTH = 136;

interface ChartProps extends PropsWithChildren {
  data: ChartData;
  /** What the chart shows. A screen reader reads it before the values. */
  label: string;
  height?: number;
}

function loadCanvas(): typeof import('./ChartCanvas') {
  return require('./ChartCanvas');
}

/**
 * A bar, line or donut chart as wide as its parent, with `children` over its centre. ECharts loads
 * after the first layout, so the figures around the chart appear without waiting for it.
 */
export function Chart({data, label, height: heightOverride, children}: ChartProps): ReactNode {
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const height = heightOverride ?? (data.kind === 'donut' ? DONUT_HEIGHT : SERIES_HEIGHT);
  const Canvas = width > 0 ? loadCanvas().ChartCanvas : null;
  return (
    <View style={[styles.container, {height}]}>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${describeChart(data, formatter)}`}
        // A screen that is covered by another can report a width of zero.
        onLayout={({nativeEvent}) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
        style={StyleSheet.absoluteFill}>
        <View aria-hidden style={styles.canvas}>
          {Canvas && <Canvas data={data} width={width} height={height} />}
        </View>
      </View>
      {children ? <View style={styles.centre}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  // The phone's chart surface would otherwise capture the gesture that scrolls the screen.
  canvas: {flex: 1, pointerEvents: 'none'},
  centre: {width: DONUT_CENTRE_WIDTH},
});
