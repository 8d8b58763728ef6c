import {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, sizes} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {describeTab} from './describeTab';

interface TopTabsProps<Value> {
  tabs: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab, index) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          accessibilityValue={describeTab(index, tabs.length)}
          feedback="highlight"
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selectedTab]}>
          <AppText
            variant="section"
            color={tab.value === value ? 'accent' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={tab.value !== value && styles.label}>
            {tab.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: colors.accent},
  label: {fontWeight: '500'},
}));
