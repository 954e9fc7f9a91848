import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/theme';
import type { CameraController } from '../../src/utils/camera/controller';
import { multiplyMatrixVector, type Matrix3 } from '../../src/utils/geometry/matrix';
import { AXES, normalizeVector, type Vector3 } from '../../src/utils/geometry/vector';
import { AppText } from '../common/AppText';
import { AXIS_COLORS } from './palette';

export const TRIAD_SIZE = 72;
const ARM_LENGTH = 22;
const ARM_WIDTH = 2;
const LABEL_SIZE = 16;
const LABEL_GAP = 8;
/** Below this projected length an axis is seen end-on, and its label moves to the lower left of the origin. */
const END_ON_LENGTH = 0.08;

interface AxisArmProps {
  readonly controller: CameraController;
  readonly vector: Vector3;
  readonly name: string;
  readonly color: string;
}

/** Follows the camera through a shared value, without a React render. */
function AxisArm({ controller, vector, name, color }: AxisArmProps): ReactElement {
  const direction = useSharedValue<Vector3>([0, 0, 1]);

  useEffect(() => {
    const unitVector = normalizeVector(vector);
    const updateDirection = (): void =>
      direction.set(multiplyMatrixVector(controller.getCamera().rotation, unitVector));
    updateDirection();
    return controller.subscribe(updateDirection);
  }, [controller, vector, direction]);

  const armStyle = useAnimatedStyle(() => {
    const [x, y, z] = direction.get();
    const scaleX = Math.max(Math.hypot(x, y), ARM_WIDTH / ARM_LENGTH);
    return {
      opacity: z < 0 ? 1 + 0.5 * z : 1,
      transform: [{ rotate: `${Math.atan2(-y, x)}rad` }, { scaleX }, { translateX: ARM_LENGTH / 2 }],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const [x, y] = direction.get();
    const length = Math.hypot(x, y);
    const angle = length < END_ON_LENGTH ? -0.75 * Math.PI : Math.atan2(y, x);
    const distance = length * ARM_LENGTH + LABEL_GAP;
    return { transform: [{ translateX: distance * Math.cos(angle) }, { translateY: -distance * Math.sin(angle) }] };
  });

  return (
    <>
      <Animated.View style={[styles.arm, { backgroundColor: color }, armStyle]} />
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="caption" allowFontScaling={false} style={{ color }}>
          {name}
        </AppText>
      </Animated.View>
    </>
  );
}

interface AxisTriadProps {
  readonly controller: CameraController;
  readonly vectors: Matrix3;
  readonly names: string;
}

export function AxisTriad({ controller, vectors, names }: AxisTriadProps): ReactElement {
  const colors = AXIS_COLORS[useTheme().colorScheme];
  return (
    <View aria-hidden style={styles.triad}>
      {AXES.map((axis) => (
        <AxisArm key={axis} controller={controller} vector={vectors[axis]} name={names[axis]} color={colors[axis]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  triad: { width: TRIAD_SIZE, height: TRIAD_SIZE, alignItems: 'center', justifyContent: 'center' },
  arm: { position: 'absolute', width: ARM_LENGTH, height: ARM_WIDTH, borderRadius: ARM_WIDTH / 2 },
  label: { position: 'absolute', width: LABEL_SIZE, height: LABEL_SIZE, alignItems: 'center' },
});
