import { useLayoutEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { CameraController } from '../utils/camera/controller';
import { TouchInterpreter, type ToolHandlers } from '../utils/camera/touch-interpreter';

/** A finger that moves less is a tap. */
const TAP_SLOP_POINTS = 8;
const TAP_MAX_DURATION_MS = 1500;

/** The callbacks run on the JavaScript thread, where the renderer and the tools are. */
function createCameraGesture(interpreter: TouchInterpreter): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('camera-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP_POINTS)
    .onBegin(({ x, y }) => interpreter.beginTouch({ x, y }))
    .onStart(({ x, y }) => interpreter.moveFinger({ x, y }))
    .onUpdate(({ x, y }) => interpreter.moveFinger({ x, y }))
    .onTouchesDown(({ allTouches }) => {
      interpreter.resetFingerPair();
      interpreter.updateFingers(allTouches);
    })
    .onTouchesMove(({ allTouches }) => interpreter.updateFingers(allTouches))
    .onTouchesUp(() => interpreter.resetFingerPair())
    .onFinalize(({ x, y, velocityX, velocityY }, isSuccess) =>
      interpreter.endTouch({ x, y }, { x: velocityX, y: velocityY }, !isSuccess),
    );
  // The zoom is computed from the touches above. Activating keeps an enclosing scroll view from taking them.
  const pinch = Gesture.Pinch().runOnJS(true);
  const tap = Gesture.Tap()
    .withTestId('camera-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_POINTS)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart(({ x, y }) => interpreter.handleTap({ x, y }, Date.now()));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Returns the gesture for a `GestureDetector`: rotate, pinch, two-finger pan and double tap, shared with a tool. */
export function useCameraGesture(controller: CameraController, handlers: ToolHandlers = {}): ComposedGesture {
  const interpreter = useMemo(() => new TouchInterpreter(controller), [controller]);
  useLayoutEffect(() => interpreter.setHandlers(handlers));
  return useMemo(() => createCameraGesture(interpreter), [interpreter]);
}
