import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {ListRow, ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** A row that is one of several choices, with a radio button at its end. */
export function RadioRow({isSelected, onSelect, ...rowProps}: RadioRowProps): ReactNode {
  const icon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onSelect()}>
      <ListRow
        {...rowProps}
        accessory={
          <View style={styles.radio}>
            <Icon name={icon} color={isSelected ? 'accent' : 'secondary'} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  radio: {paddingLeft: 8},
});
