import type {ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import type {IconName} from '../../components/Icon';
import {WrenLogo} from '../../components/WrenLogo';
import type {ScreenProps} from '../../navigation/types';
import {createThemedStyles, useIsDark} from '../../theme';
import {PALETTE} from '../../utils/palette';

const PROMISES: {icon: IconName; color: string; title: string; text: string}[] = [
  {
    icon: 'shield-lock-outline',
    color: PALETTE.green,
    title: 'Your books stay on this phone',
    text: 'No account, no upload and no subscription. It all works offline.',
  },
  {
    icon: 'inbox-arrow-down-outline',
    color: PALETTE.blue,
    title: 'Review only the exceptions',
    text: 'Import a statement or scan a receipt. What is clear gets sorted for you.',
  },
  {
    icon: 'calculator-variant-outline',
    color: PALETTE.purple,
    title: 'Figures you can check',
    text: 'AI suggests categories. Every total comes from plain arithmetic.',
  },
];

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactNode {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <WrenLogo size={96} />
          <AppText variant="figure" role="heading" style={styles.name}>
            Ledgerwren
          </AppText>
          <AppText color="secondary" align="center">
            Private bookkeeping for your small business
          </AppText>
        </View>
        <View style={styles.promises}>
          {PROMISES.map(({icon, color, title, text}) => (
            <View key={title} style={styles.promise}>
              <IconAvatar icon={icon} color={color} size={44} />
              <View style={styles.promiseText}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="caption">{text}</AppText>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <AppButton
          title="Set up my business"
          onPress={() => navigation.navigate('BusinessSetup')}
        />
        <AppButton
          kind="secondary"
          title="Restore from backup"
          onPress={() => navigation.navigate('Restore', {})}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.card},
  content: {flexGrow: 1, justifyContent: 'center', gap: 40, padding: 24},
  brand: {alignItems: 'center', gap: 4},
  name: {marginTop: 12},
  promises: {gap: 24},
  promise: {flexDirection: 'row', alignItems: 'center', gap: 16},
  promiseText: {flex: 1, gap: 2},
  buttons: {gap: 8, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 16},
}));
