import {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {lightColors} from '../theme';
import {WrenLogo} from './WrenLogo';

/** Continues the native launch screen while the books open. */
export function LaunchView(): ReactNode {
  return (
    <View style={styles.view}>
      <StatusBar barStyle="light-content" />
      <WrenLogo size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.primary,
  },
});
