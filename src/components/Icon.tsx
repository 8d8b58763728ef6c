import {
  MaterialDesignIcons,
  MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {ReactNode} from 'react';
import {ColorName, useColors} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A theme colour, or a hexadecimal colour such as a category's. */
  color?: ColorName | `#${string}`;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({name, size = 24, color = 'secondary'}: IconProps): ReactNode {
  const colors = useColors();
  const value = color in colors ? colors[color as ColorName] : color;
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={value} />;
}
