import {PALETTE} from './palette';

/** The colours of a chart's series, the same in the light and the dark theme. */
export const CHART_COLORS = {income: '#43a047', expenses: '#ef6a62', profit: PALETTE.blue} as const;
