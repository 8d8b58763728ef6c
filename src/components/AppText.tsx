import {ReactNode} from 'react';
import {Text, TextProps} from 'react-native';
import {ColorName, FONT_FAMILY, TextVariant, typography, useColors} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the caption variant and to `text` for the others. */
  color?: ColorName;
  align?: 'center' | 'right';
}

/** All text of the app. A nested AppText does not inherit its parent's variant. */
export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'secondary' : 'text');
  const baseStyle = {fontFamily: FONT_FAMILY, color: colors[colorName], textAlign: align};
  const maxFontSizeMultiplier = variant === 'figure' || variant === 'title' ? 1.3 : 2;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[baseStyle, typography[variant], style]}
      {...props}
    />
  );
}
