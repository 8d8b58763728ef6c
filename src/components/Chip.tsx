import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tone, getToneColors, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status label. It is as wide as its text, and cannot be pressed. */
export function Chip({label, tone = 'accent', icon}: ChipProps): ReactNode {
  const {color, backgroundColor} = getToneColors(useColors(), tone);
  return (
    <View style={styles.container}>
      <View style={[styles.chip, {backgroundColor}]}>
        {icon && <Icon name={icon} size={14} color={tone === 'neutral' ? 'secondary' : tone} />}
        <AppText variant="chip" style={[styles.label, {color}]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', flexShrink: 1},
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    borderRadius: 11,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  label: {flexShrink: 1},
});
