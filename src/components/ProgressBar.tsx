import {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  color?: string;
}

export function ProgressBar({fraction, label, color}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`},
          color !== undefined && {backgroundColor: color},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.input},
  fill: {height: 6, borderRadius: 3, backgroundColor: colors.primary},
}));
