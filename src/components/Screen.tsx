import {useIsFocused, useNavigation} from '@react-navigation/native';
import {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, sizes} from '../theme';
import {AppText} from './AppText';
import {IconButton, IconButtonProps} from './IconButton';
import {ScreenFooter} from './ScreenFooter';

export type BarAction = Omit<IconButtonProps, 'color'>;

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons at the end of the bar. */
  actions?: BarAction[];
  /** The buttons fixed at the bottom, primary action last. */
  footer?: ReactNode;
}

/** A pushed screen with the blue bar. Its children fill the space, as a virtualised list needs. */
export function Screen({title, actions = [], footer, children}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !footer && {paddingBottom: bottom}]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View style={[styles.bar, {paddingTop: top}]}>
        <IconButton icon="arrow-left" label="Back" color="onPrimary" onPress={navigation.goBack} />
        <AppText
          variant="heading"
          role="heading"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
        {actions.map(action => (
          <IconButton key={action.label} color="onPrimary" {...action} />
        ))}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** A pushed screen whose children are cards in a scrolling column. */
export function ScrollScreen({children, ...props}: ScreenProps): ReactNode {
  return (
    <Screen {...props}>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.column}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The content container styles of scrolling content. A `tab` style leaves room for the plus button. */
export const contentStyles = StyleSheet.create({
  column: {padding: sizes.screenMargin, gap: 12},
  list: {padding: sizes.screenMargin},
  tabColumn: {padding: sizes.screenMargin, paddingBottom: sizes.addButtonClearance, gap: 12},
  tabList: {padding: sizes.screenMargin, paddingBottom: sizes.addButtonClearance},
});

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.bar,
  },
  title: {flex: 1, marginLeft: 4, paddingVertical: 16},
  body: {flex: 1},
}));
