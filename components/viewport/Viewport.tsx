import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { useCameraGesture } from '../../src/hooks/useCameraGesture';
import type { ScreenRectangle } from '../../src/utils/camera/camera';
import type { ToolHandlers } from '../../src/utils/camera/touch-interpreter';
import { DomainError } from '../../src/utils/errors';
import { EmptyState } from '../common/EmptyState';
import { ErrorCatcher } from '../common/ErrorCatcher';
import { ICONS } from '../common/icons';
import { BusyIndicator } from './BusyIndicator';
import { VIEWPORT_PALETTES } from './palette';
import { SceneCanvas, type SceneCanvasHandle } from './SceneCanvas';
import { attachSelectionBox, SelectionBox } from './SelectionBox';
import type { ViewportContent, ViewportHandle, ViewportInsets } from './types';
import { useViewportCamera, type ViewportCameraOptions } from './useViewportCamera';
import { ViewportControls } from './ViewportControls';

export interface ViewportProps extends ViewportContent, ViewportCameraOptions, ToolHandlers {
  readonly insets?: ViewportInsets;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<ViewportHandle>;
}

/** The 3D view of a scene, with its camera gestures. It fills its parent. */
export function Viewport(props: ViewportProps): ReactElement {
  const { scene, highlight, meshes, siteBadges, isBusy, onTap, onDragStart, style, ref } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.insets ?? {};
  const insets = { top, right, bottom, left };
  const palette = VIEWPORT_PALETTES[useTheme().colorScheme];
  const { framebufferEncoder } = useServices();
  // Android destroys the GL context of a hidden screen without reporting it.
  const isFocused = useIsFocused();
  // Starting GL and compiling its shaders takes a while, so the indicator comes first and stays until a frame is drawn.
  const hasCanvas = useDeferredValue(isFocused, false) && isFocused;
  const [isDrawing, setIsDrawing] = useState(true);
  if ((isBusy || !isFocused) && !isDrawing) setIsDrawing(true);
  const finishDrawing = useCallback(() => setIsDrawing(false), []);
  const [graphicsError, setGraphicsError] = useState<Error | null>(null);
  const canvasRef = useRef<SceneCanvasHandle>(null);
  const boxRectangle = useSharedValue<ScreenRectangle | null>(null);
  const content = useMemo(() => ({ scene, highlight, meshes, siteBadges }), [scene, highlight, meshes, siteBadges]);
  const { controller, hasControls, getObliqueRotation, onLayout } = useViewportCamera(scene, insets, props);

  const gesture = useCameraGesture(controller, {
    onTap,
    onDragStart(start, camera) {
      const drag = onDragStart?.(start, camera) ?? null;
      return drag?.showsBox ? attachSelectionBox(drag, start, boxRectangle) : drag;
    },
  });

  useImperativeHandle(ref, () => ({
    async capturePng() {
      if (!canvasRef.current) throw new DomainError('view-unavailable', 'capturePng was called without a GL context');
      return canvasRef.current.capturePng(framebufferEncoder);
    },
  }));

  return (
    <View
      testID="viewport"
      onLayout={onLayout}
      style={[styles.viewport, { backgroundColor: palette.background }, style]}
    >
      {graphicsError ? (
        <View style={[styles.failure, insets]}>
          <EmptyState
            icon={ICONS.warning}
            title="The 3D view could not start"
            message="Your structure is safe, and you can still analyse and export it. Close other apps and try again."
            action={{ label: 'Try again', onPress: () => setGraphicsError(null) }}
          />
        </View>
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View accessible role="img" aria-label="3D view" collapsable={false} style={StyleSheet.absoluteFill}>
              {hasCanvas && (
                <ErrorCatcher onError={setGraphicsError}>
                  <SceneCanvas
                    content={content}
                    palette={palette}
                    controller={controller}
                    onError={setGraphicsError}
                    onDraw={isDrawing && !isBusy ? finishDrawing : undefined}
                    handleRef={canvasRef}
                  />
                </ErrorCatcher>
              )}
            </View>
          </GestureDetector>
          <SelectionBox rectangle={boxRectangle} />
          {isDrawing && isFocused && <BusyIndicator insets={insets} />}
          {hasControls && (
            <ViewportControls
              controller={controller}
              scene={scene}
              insets={insets}
              getObliqueRotation={getObliqueRotation}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  failure: { position: 'absolute' },
});
