import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../../context/theme';

interface IconProps {
  /** From `ICONS`, or drawn in the same style. */
  readonly path: string;
  readonly size?: number;
  readonly color?: ColorName;
}

export function Icon({ path, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
