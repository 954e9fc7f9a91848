import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { getHorizontalExtent } from '../../src/utils/figure/plot-layout';
import { panRange, zoomRange } from '../../src/utils/figure/range';
import { clampValue } from '../../src/utils/numbers';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { FigureView, INITIAL_FIGURE_SIZE } from './FigureView';
import type { PlotState } from '../../src/hooks/usePlot';

interface PlotProps {
  /** What a screen reader announces. */
  readonly label: string;
  readonly plot: PlotState;
  /** Called with the x under a finger, and the width of a fingertip in the same unit. */
  readonly onTouch?: (x: number, tolerance: number) => void;
}

const FINGER_RADIUS = 22;
/** A vertical drag is left to the enclosing scroll view. */
const DRAG_THRESHOLD = 8;

/** Fills the space left in its parent. A pinch zooms; a drag pans while zoomed and moves the readout otherwise. */
export function Plot({ label, plot, onTouch }: PlotProps): ReactElement {
  const [size, setSize] = useState(INITIAL_FIGURE_SIZE);
  const [left, right] = getHorizontalExtent(plot.spec, size.width);
  const getFraction = (x: number): number => clampValue((x - left) / (right - left), 0, 1);

  function reportTouch({ x }: { x: number }): void {
    const [start, end] = plot.visibleRange;
    onTouch?.(start + getFraction(x) * (end - start), (FINGER_RADIUS * (end - start)) / (right - left));
  }

  const pinch = Gesture.Pinch()
    .withTestId('plot-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      plot.updateRange((range, limits) => zoomRange(range, scaleChange, getFraction(focalX), limits)),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange((event) => {
      if (plot.isZoomed) plot.updateRange((range, limits) => panRange(range, -event.changeX / (right - left), limits));
      else if (event.numberOfPointers === 1) reportTouch(event);
    });
  const tap = Gesture.Tap().withTestId('plot-tap').runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(reportTouch);

  return (
    <View style={styles.plot}>
      <FigureView
        label={label}
        buildFigure={plot.buildFigure}
        size={size}
        onSizeChange={setSize}
        gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}
      />
      {plot.isZoomed && <ResetZoomButton onPress={() => plot.updateRange((_, limits) => limits)} />}
    </View>
  );
}

export function ResetZoomButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconButton label="Reset zoom" icon={ICONS.fitView} variant="neutral" onPress={onPress} style={styles.reset} />
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  reset: { position: 'absolute', top: 4, right: 8, opacity: 0.92 },
});
