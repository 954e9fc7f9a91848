import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONTS, useTheme } from '../../context/theme';
import { BOND_STROKE_WIDTH, type Depiction } from '../../src/utils/molecule/depiction/depiction';
import { findLabelColor } from '../../src/utils/molecule/depiction/label-colors';

interface DepictionViewProps {
  readonly depiction: Depiction;
  readonly width: number;
  readonly height: number;
  /** Keeps small molecules from growing to fill the view. */
  readonly maxScale: number;
}

/** In points, so that the lines of a large molecule stay visible. */
const MIN_STROKE_WIDTH = 1.1;

/** A centred structure diagram. It is decorative: the text beside it names the molecule. */
export const DepictionView = memo(function DepictionView({
  depiction,
  width,
  height,
  maxScale,
}: DepictionViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { bounds, strokePath, fillPath, textRuns } = depiction;
  const scale = Math.min(maxScale, width / bounds.width, height / bounds.height);
  const [viewWidth, viewHeight] = [width / scale, height / scale];
  const left = bounds.x + (bounds.width - viewWidth) / 2;
  const top = bounds.y + (bounds.height - viewHeight) / 2;
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${viewWidth} ${viewHeight}`} aria-hidden>
      <G
        stroke={colors.text}
        strokeWidth={Math.max(BOND_STROKE_WIDTH, MIN_STROKE_WIDTH / scale)}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {strokePath !== '' && <Path d={strokePath} fill="none" />}
        {fillPath !== '' && <Path d={fillPath} fill={colors.text} />}
      </G>
      {textRuns.map(({ text, element, ...position }, index) => (
        <Text
          key={index}
          {...position}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fill={findLabelColor(element, colorScheme === 'dark') ?? colors.text}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
