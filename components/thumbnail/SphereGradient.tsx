import type { ReactElement } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

import { BLACK, formatColor, mixColors, parseColor, WHITE } from '../../src/utils/scene/colors';

export function shadeColor(color: string, target: number, fraction: number): string {
  return formatColor(mixColors(parseColor(color), target, fraction));
}

/** Shades a circle as a sphere that is lit from the upper left. */
export function SphereGradient({ color, id }: { color: string; id: string }): ReactElement {
  return (
    <RadialGradient id={id} cx="38%" cy="34%" fx="34%" fy="28%" r="70%">
      <Stop offset={0} stopColor={shadeColor(color, WHITE, 0.5)} />
      <Stop offset={0.3} stopColor={shadeColor(color, WHITE, 0.08)} />
      <Stop offset={0.68} stopColor={shadeColor(color, BLACK, 0.2)} />
      <Stop offset={1} stopColor={shadeColor(color, BLACK, 0.62)} />
    </RadialGradient>
  );
}
