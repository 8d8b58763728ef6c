import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/Card';
import {Icon, IconName} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useColors} from '../../../theme';

interface BarItem {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** A card of icon buttons side by side. False items are left out. */
export function ActionBar({items}: {items: (BarItem | false)[]}): ReactNode {
  const {accent} = useColors();
  const isLargeText = useIsLargeText();
  return (
    <RowCard>
      <View style={styles.bar}>
        {items
          .filter(item => item !== false)
          .map(({icon, label, isBusy, onPress}) => (
            <Touchable
              key={label}
              aria-label={label}
              aria-busy={isBusy}
              feedback="highlight"
              onPress={() => onPress()}
              style={[styles.item, isLargeText && styles.wideItem]}>
              {isBusy ? (
                <ActivityIndicator aria-label="Working" color={accent} style={styles.spinner} />
              ) : (
                <Icon name={icon} color="accent" />
              )}
              <AppText variant="chip" color="accent" align="center" style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap'},
  item: {flexGrow: 1, flexBasis: '25%', alignItems: 'center', gap: 4, paddingVertical: 12},
  wideItem: {flexBasis: '50%'},
  spinner: {height: 24},
  label: {fontWeight: '500'},
});
