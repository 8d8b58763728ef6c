// @rneui's types import this module, which the per-family icon packages replaced.
declare module 'react-native-vector-icons/Icon' {
  import type {TextProps} from 'react-native';

  export interface IconProps extends TextProps {
    name: string;
    size?: number;
    color?: string;
  }
  export type IconButtonProps = IconProps;
}
