import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { useTheme } from '../../context/theme';
import type { FigureBuilder, FigurePalette, FigureSize } from '../../src/utils/figure/figure';
import { FigureDrawing } from './FigureDrawing';
import { FIGURE_PALETTES } from './palette';

/** For the first render, which stays invisible until the view is measured. */
export const INITIAL_FIGURE_SIZE: FigureSize = { width: 356, height: 240 };

interface FigureViewProps {
  /** What a screen reader announces. */
  readonly label: string;
  /** Memoized. */
  readonly buildFigure: FigureBuilder;
  /** The caller holds it, since its gestures need it too. */
  readonly size: FigureSize;
  readonly onSizeChange: (size: FigureSize) => void;
  readonly gesture: ComposedGesture;
  /** The default follows the theme. */
  readonly palette?: FigurePalette;
}

/** A figure that fills the space left in its parent and takes gestures. */
export function FigureView({
  label,
  buildFigure,
  size,
  onSizeChange,
  gesture,
  palette,
}: FigureViewProps): ReactElement {
  const { colorScheme } = useTheme();
  const activePalette = palette ?? FIGURE_PALETTES[colorScheme];
  const figure = useMemo(() => buildFigure(size, activePalette), [buildFigure, size, activePalette]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.view, size === INITIAL_FIGURE_SIZE && styles.unmeasured]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab reports a size of zero.
          if (layout.width > 0 && layout.height > 0) onSizeChange({ width: layout.width, height: layout.height });
        }}
      >
        <View style={styles.drawing}>
          <FigureDrawing figure={figure} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, userSelect: 'none' },
  unmeasured: { opacity: 0 },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
