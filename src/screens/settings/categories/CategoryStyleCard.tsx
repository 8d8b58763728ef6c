import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {Icon, IconName} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {DEFAULT_CATEGORIES} from '../../../services/setup/defaultCategories';
import {sizes} from '../../../theme';
import {PALETTE} from '../../../utils/palette';

export const NEW_CATEGORY_ICON = 'tag-outline';

const ICONS: IconName[] = [
  NEW_CATEGORY_ICON,
  ...DEFAULT_CATEGORIES.map(category => category.icon),
  'cart-outline',
  'coffee-outline',
  'gift-outline',
  'tshirt-crew-outline',
  'broom',
  'heart-outline',
];

/** The narrowest window that has room for seven touch targets in a row. */
const SEVEN_COLUMN_WIDTH = 376;

interface CategoryStyleCardProps {
  icon: string;
  color: string;
  onChangeIcon: (icon: string) => void;
  onChangeColor: (color: string) => void;
}

export function CategoryStyleCard({
  icon,
  color,
  onChangeIcon,
  onChangeColor,
}: CategoryStyleCardProps): ReactNode {
  const isNarrow = useWindowDimensions().width < SEVEN_COLUMN_WIDTH;
  const cellStyle = [styles.cell, isNarrow && styles.wideCell];
  return (
    <RowCard>
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {Object.entries(PALETTE).map(([name, value]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={value === color}
            onPress={() => onChangeColor(value)}
            style={cellStyle}>
            <View style={[styles.swatch, {backgroundColor: value}]}>
              {value === color && <Icon name="check" size={20} color="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {ICONS.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name.replace('-outline', '').replaceAll('-', ' ')}
            aria-checked={name === icon}
            onPress={() => onChangeIcon(name)}
            style={cellStyle}>
            {name === icon ? (
              <View style={[styles.ring, {borderColor: color}]}>
                <IconAvatar icon={name} color={color} size={40} />
              </View>
            ) : (
              <Icon name={name} size={22} />
            )}
          </Touchable>
        ))}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 8},
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideCell: {width: '20%'},
  swatch: {width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center'},
  ring: {borderWidth: 2, borderRadius: 22},
});
