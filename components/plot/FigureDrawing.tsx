import type { ReactElement, Ref } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../context/theme';
import { getBaseline, getPathAttributes, type Figure } from '../../src/utils/figure/figure';

interface FigureDrawingProps {
  readonly figure: Figure;
  readonly ref?: Ref<Svg>;
}

/** Fills its parent, scaling the figure to fit. */
export function FigureDrawing({ figure, ref }: FigureDrawingProps): ReactElement {
  const { width, height, background, paths, texts } = figure;
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={background} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {paths.map((path, index) => path.d !== '' && <Path key={index} {...getPathAttributes(path)} />)}
      </G>
      {texts.map((shape, index) => (
        <Text
          key={index}
          x={shape.x}
          y={getBaseline(shape)}
          fill={shape.color}
          fontSize={shape.fontSize}
          fontFamily={`${shape.isEmphasized ? FONTS.semibold : FONTS.medium}, sans-serif`}
          textAnchor={shape.anchor}
        >
          {shape.text}
        </Text>
      ))}
    </Svg>
  );
}
