import {useIsFocused, useNavigation} from '@react-navigation/native';
import {PropsWithChildren, ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReferenceData} from '../context/BusinessContext';
import {createThemedStyles, useIsDark} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import type {BarAction} from './Screen';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons before the gear. */
  actions?: BarAction[];
}

/** A tab: the business's name above the title, the gear, and children that fill the space. */
export function TabScreen({title, actions = [], children}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {business} = useReferenceData();
  const {top} = useSafeAreaInsets();
  const barStyle = useIsDark() ? 'light-content' : 'dark-content';
  return (
    <View style={styles.screen}>
      {useIsFocused() && <StatusBar barStyle={barStyle} />}
      <View style={[styles.header, {paddingTop: top + 10}]}>
        <View style={styles.titles}>
          <AppText variant="caption" color="accent" numberOfLines={1} style={styles.businessName}>
            {business.name}
          </AppText>
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  titles: {flex: 1},
  businessName: {fontWeight: '500'},
}));
