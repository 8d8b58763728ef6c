import type {ReactNode, Ref} from 'react';
import type {View, ViewStyle} from 'react-native';
import type {use} from 'echarts/core';

/** The view that ECharts draws into, with the renderer that can draw into it. */
export interface ChartSurface {
  Surface: (props: {ref?: Ref<View>; style?: ViewStyle}) => ReactNode;
  renderer: Parameters<typeof use>[0];
}

export interface Charts {
  /** Loads the chart library's renderer, which is too large to evaluate at start-up. */
  loadSurface(): ChartSurface;
}
