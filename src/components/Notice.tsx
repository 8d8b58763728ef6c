import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tone, getToneColors, sizes, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';
import {TextButton} from './TextButton';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: {title: string; onPress: () => void};
}

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message within a screen, with an optional action. */
export function Notice({text, tone = 'accent', icon, action}: NoticeProps): ReactNode {
  const {backgroundColor} = getToneColors(useColors(), tone);
  const color = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: sizes.radius,
  },
  text: {flex: 1, paddingVertical: 12},
});
