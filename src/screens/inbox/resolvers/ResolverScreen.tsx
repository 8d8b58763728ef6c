import {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInRight} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {ScrollScreen} from '../../../components/Screen';
import {TextButton} from '../../../components/TextButton';

const ITEM_ENTRY = FadeInRight.duration(180);

export interface ResolverProps<Item> {
  item: Item;
  /** Includes this item. */
  remainingCount: number;
  onSkip: () => void;
}

interface ResolverScreenProps extends PropsWithChildren, Omit<ResolverProps<unknown>, 'item'> {
  title: string;
  footer: ReactNode;
}

/** The frame of one decision, with how many are left and a way to put it off. */
export function ResolverScreen({
  title,
  footer,
  remainingCount,
  onSkip,
  children,
}: ResolverScreenProps): ReactNode {
  return (
    <ScrollScreen title={title} footer={footer}>
      <View style={styles.progress}>
        <AppText variant="section" color="secondary" aria-live="polite">
          {remainingCount === 1 ? 'Last one' : `${remainingCount} to go`}
        </AppText>
        <TextButton title="Skip" onPress={onSkip} />
      </View>
      <Animated.View entering={ITEM_ENTRY} style={styles.item}>
        {children}
      </Animated.View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  item: {gap: 12},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -12,
    paddingLeft: 4,
  },
});
