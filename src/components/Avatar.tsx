import {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReferenceData} from '../context/BusinessContext';
import {PALETTE} from '../utils/palette';
import {getInitials} from '../utils/text';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';

const AVATAR_SIZE = 38;
/** 14% as a hexadecimal alpha channel. */
const TINT_ALPHA = '24';
const COLORS = Object.values(PALETTE);

function Circle({
  color,
  size,
  children,
}: PropsWithChildren<{color: string; size: number}>): ReactNode {
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View aria-hidden style={[styles.circle, shape, {backgroundColor: color + TINT_ALPHA}]}>
      {children}
    </View>
  );
}

interface IconAvatarProps {
  icon: IconName;
  /** One of PALETTE. */
  color: string;
  size?: number;
}

export function IconAvatar({icon, color, size = AVATAR_SIZE}: IconAvatarProps): ReactNode {
  return (
    <Circle color={color} size={size}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={color as `#${string}`} />
    </Circle>
  );
}

/** A person's or a company's initials, on a colour that is always the same for one name. */
export function InitialsAvatar({
  name,
  size = AVATAR_SIZE,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return (
    <Circle color={COLORS[hash % COLORS.length] ?? PALETTE.grey} size={size}>
      <AppText variant="section" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}

/** A category's icon, or a question mark for uncategorised money. */
export function CategoryAvatar({
  categoryId,
  size,
}: {
  categoryId: number | null;
  size?: number;
}): ReactNode {
  const {categories} = useReferenceData();
  const category = categoryId === null ? undefined : categories.get(categoryId);
  return (
    <IconAvatar
      icon={(category?.icon ?? 'help') as IconName}
      color={category?.color ?? PALETTE.grey}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
