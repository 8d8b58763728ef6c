import {ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {lightColors} from '../theme';
import {WREN_SHAPES, WREN_VIEW_SIZE} from './wrenShapes';

/** The app's icon: a white wren on the primary blue. */
export function WrenLogo({size}: {size: number}): ReactNode {
  return (
    <Svg
      role="img"
      aria-label="Ledgerwren"
      width={size}
      height={size}
      viewBox={`0 0 ${WREN_VIEW_SIZE} ${WREN_VIEW_SIZE}`}>
      <Rect width={WREN_VIEW_SIZE} height={WREN_VIEW_SIZE} rx={24} fill={lightColors.primary} />
      {WREN_SHAPES.map(({path, fill}) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
