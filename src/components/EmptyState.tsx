import {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tone, getToneColors, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  /** An icon's name, or a drawing, shown on a tinted circle. */
  illustration: IconName | Exclude<ReactNode, string>;
  title: string;
  message?: string;
  tone?: Exclude<Tone, 'neutral'>;
}

/** An illustration, a sentence, and as children the buttons for the next action. */
export function EmptyState({
  illustration,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const {backgroundColor} = getToneColors(useColors(), tone);
  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor}]}>
        {typeof illustration === 'string' ? (
          <Icon name={illustration as IconName} size={56} color={tone} />
        ) : (
          illustration
        )}
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 24,
    paddingTop: 40,
    paddingBottom: 16,
  },
  circle: {
    width: 116,
    height: 116,
    borderRadius: 58,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: {width: '100%', maxWidth: 270, gap: 12, marginTop: 20},
});
