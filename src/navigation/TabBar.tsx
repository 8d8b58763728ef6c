import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {describeTab} from '../components/describeTab';
import {createThemedStyles} from '../theme';
import type {TabDefinition} from './feature';

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & {tabs: TabDefinition[]}): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, icon, activeIcon, Badge}, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            accessibilityValue={describeTab(index, tabs.length)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View>
              <Icon name={isActive ? activeIcon : icon} color={color} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
            <AppText
              variant="chip"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  // A long label takes the width that it needs, so that none is cut on a narrow phone.
  tab: {
    flexGrow: 1,
    minWidth: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {position: 'absolute', top: -5, left: 15, width: 40, alignItems: 'flex-start'},
  label: {fontSize: 11, fontWeight: '500'},
}));
