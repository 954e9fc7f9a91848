import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, TOUCH_TARGET } from '../../context/theme';
import type { ScreenRectangle } from '../../src/utils/camera/camera';
import { TRANSITION_DURATION_MS, type CameraController } from '../../src/utils/camera/controller';
import { createAxisRotation } from '../../src/utils/camera/orientation';
import { IDENTITY_MATRIX, type Matrix3 } from '../../src/utils/geometry/matrix';
import { AXES } from '../../src/utils/geometry/vector';
import type { Scene } from '../../src/utils/scene/types';
import { IconButton } from '../common/Button';
import { Chip } from '../common/Chip';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';
import { AxisTriad, TRIAD_SIZE } from './AxisTriad';
import { Legend } from './Legend';
import type { ViewportInsets } from './types';

const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EDGE_MARGIN = 4;
/** In points: the fit button above the triad. */
export const MIN_HEIGHT_FOR_CONTROLS = TOUCH_TARGET + TRIAD_SIZE + EDGE_MARGIN;

/** Returns where the fit button and the triad lie in `frame`, for the camera to keep atoms out from under them. */
export function listControlRectangles({ x, y, width, height }: ScreenRectangle): ScreenRectangle[] {
  return [
    { x: x + width - TOUCH_TARGET - EDGE_MARGIN, y, width: TOUCH_TARGET, height: TOUCH_TARGET },
    { x: x + EDGE_MARGIN, y: y + height - TRIAD_SIZE, width: TRIAD_SIZE, height: TRIAD_SIZE },
  ];
}

interface ViewportControlsProps {
  readonly controller: CameraController;
  readonly scene: Scene;
  readonly insets: Required<ViewportInsets>;
  readonly getObliqueRotation: () => Matrix3;
}

/** The fit button, the axis triad with its views, and the legend, in the corners of the uncovered area. */
export function ViewportControls({
  controller,
  scene,
  insets,
  getObliqueRotation,
}: ViewportControlsProps): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const vectors = scene.latticeVectors ?? IDENTITY_MATRIX;
  const axisNames = scene.latticeVectors ? 'abc' : 'xyz';
  const { top, right, bottom, left } = insets;
  const frameStyle = useAnimatedStyle(() => ({
    top: withTiming(top, TIMING),
    right: withTiming(right, TIMING),
    bottom: withTiming(bottom, TIMING),
    left: withTiming(left, TIMING),
  }));

  const showView = (rotation: Matrix3): void => {
    setIsMenuOpen(false);
    controller.fit(rotation);
  };

  return (
    <Animated.View pointerEvents="box-none" style={[styles.frame, frameStyle]}>
      <IconButton
        label="Fit to screen"
        icon={ICONS.fitView}
        color="secondaryText"
        onPress={() => controller.fit()}
        style={styles.fitButton}
      />
      <View style={styles.bottomRow}>
        <Touchable
          label="View direction"
          aria-expanded={isMenuOpen}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
          style={styles.triadButton}
        >
          <AxisTriad controller={controller} vectors={vectors} names={axisNames} />
        </Touchable>
        {isMenuOpen ? (
          <View style={styles.menu}>
            {AXES.map((axis) => (
              <Chip
                key={axis}
                label={axisNames[axis]}
                accessibilityLabel={`View along ${axisNames[axis]}`}
                onPress={() => showView(createAxisRotation(vectors, axis))}
              />
            ))}
            <Chip label="Oblique" accessibilityLabel="Oblique view" onPress={() => showView(getObliqueRotation())} />
          </View>
        ) : (
          <View style={styles.legend}>
            <Legend entries={scene.legend} />
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { position: 'absolute', justifyContent: 'space-between' },
  fitButton: { alignSelf: 'flex-end', marginRight: EDGE_MARGIN, backgroundColor: `${colors.background}C0` },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingLeft: EDGE_MARGIN,
    paddingRight: 8,
    pointerEvents: 'box-none',
  },
  triadButton: { borderRadius: TRIAD_SIZE / 2, backgroundColor: `${colors.background}C0` },
  menu: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingBottom: 6, pointerEvents: 'box-none' },
  legend: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: 6, pointerEvents: 'box-none' },
}));
