import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CameraController } from '../utils/camera/controller';

/** Returns a camera that lasts as long as the component. Moving it renders nothing in React. */
export function useCameraController(): CameraController {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(
    () => new CameraController((callback) => requestAnimationFrame(callback), isMotionReduced),
  );
  return controller;
}
