import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import type { FramebufferEncoder } from '../../src/data/services/framebuffer-encoder';
import type { CameraController } from '../../src/utils/camera/controller';
import { capturePng } from './gl/capture';
import { Canvas, useFrame, useThree } from './gl/fiber';
import { SceneGraph } from './gl/scene-graph';
import type { FrameView } from './gl/uniforms';
import type { ViewportContent, ViewportPalette } from './types';

export interface SceneCanvasHandle {
  capturePng(encoder: FramebufferEncoder): Promise<Uint8Array>;
}

interface SceneCanvasProps {
  readonly content: ViewportContent;
  readonly palette: ViewportPalette;
  readonly controller: CameraController;
  readonly onError: (error: Error) => void;
  /** Called once the present content has been drawn. */
  readonly onDraw?: () => void;
  readonly handleRef: Ref<SceneCanvasHandle>;
}

/** Both platforms resize the GL surface on another thread, so the first frames after a resize can be lost. */
const RESIZE_FRAME_COUNT = 6;
/** With a positive priority, fiber leaves rendering to the `useFrame` callback. */
const MANUAL_RENDER_PRIORITY = 1;
const GLOW_RADIUS_FRACTION = 0.72;

function SceneRenderer({ content, palette, controller, onError, onDraw, handleRef }: SceneCanvasProps): null {
  const getRootState = useThree((state) => state.get);
  const invalidate = useThree((state) => state.invalidate);
  const size = useThree((state) => state.size);
  const [initialSize] = useState(size);
  const graph = useMemo(() => new SceneGraph(), []);

  const getScreenView = useCallback((): FrameView => {
    const {
      gl,
      size: { width, height },
    } = getRootState();
    const frame = controller.getFrame();
    return {
      camera: controller.getCamera(),
      region: { x: 0, y: 0, width, height },
      pixelsPerPoint: gl.getPixelRatio(),
      glowRadius: GLOW_RADIUS_FRACTION * Math.min(frame.width, frame.height),
    };
  }, [controller, getRootState]);

  useFrame(({ gl, scene, camera }) => {
    // On iOS, a GL query in an inactive app blocks the JavaScript thread, and so every save, until the app returns.
    if (AppState.currentState !== 'active') return;
    // expo-gl queues frames without limit. A query waits for the queue, so a slow GPU drops frames and does not lag.
    gl.getContext().getError();
    graph.setView(getScreenView());
    gl.render(scene, camera);
    onDraw?.();
  }, MANUAL_RENDER_PRIORITY);

  useEffect(() => {
    const { scene } = getRootState();
    scene.add(graph.root);
    return () => {
      scene.remove(graph.root);
      graph.dispose();
    };
  }, [getRootState, graph]);

  useEffect(() => {
    getRootState().gl.debug.onShaderError = (gl, program) =>
      onError(new Error(`shader program failed to link: ${gl.getProgramInfoLog(program)}`));
  }, [getRootState, onError]);

  useEffect(() => {
    graph.setContent(content);
    graph.uniforms.setPalette(palette);
    invalidate();
  }, [graph, content, palette, invalidate]);

  useEffect(() => {
    if (onDraw) invalidate();
  }, [onDraw, invalidate]);

  useEffect(() => controller.subscribe(() => invalidate()), [controller, invalidate]);

  useEffect(() => {
    if (size !== initialSize) invalidate(RESIZE_FRAME_COUNT);
  }, [size, initialSize, invalidate]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && invalidate());
    return () => subscription.remove();
  }, [invalidate]);

  useImperativeHandle(handleRef, () => ({
    capturePng(encoder) {
      const { gl, scene, camera } = getRootState();
      const draw = (view = getScreenView()): void => {
        graph.setView(view);
        gl.render(scene, camera);
      };
      return capturePng({ renderer: gl, camera: controller.getCamera(), region: controller.getFrame(), draw, encoder });
    },
  }));

  return null;
}

/** The GL surface. It draws a frame only when the camera, the content or its size has changed. */
export const SceneCanvas = memo(function SceneCanvas(props: SceneCanvasProps): ReactElement {
  return (
    <View style={styles.surface}>
      <Canvas frameloop="demand" pointerEvents="none">
        <SceneRenderer {...props} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  // Fiber's own overlay would claim every touch.
  surface: { flex: 1, pointerEvents: 'none' },
});
