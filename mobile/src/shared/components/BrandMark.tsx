import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE } from '../theme';

interface BrandMarkProps {
  size: number;
  /** Draws a white tile, for the hero gradient. */
  onHero?: boolean;
}

export function BrandMark({ size, onHero = false }: BrandMarkProps): ReactElement {
  const { primary, card } = LIGHT_PALETTE;
  const [tileColor, markColor] = onHero ? [card, primary] : [primary, card];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-72 -72 144 144">
      <Rect x={-72} y={-72} width={144} height={144} rx={36} fill={tileColor} />
      <Path d="M0 50C-9 41-39 14-39-11a39 39 0 0 1 78 0C39 14 9 41 0 50Z" fill={markColor} />
      <Path
        d="M-17-10L-5 2L18-22"
        fill="none"
        stroke={tileColor}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
