import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStyles } from '../../context/theme';
import { createRectangle, type ScreenPoint, type ScreenRectangle } from '../../src/utils/camera/camera';
import type { ToolDrag } from '../../src/utils/camera/touch-interpreter';

export type SharedRectangle = SharedValue<ScreenRectangle | null>;

/** Returns `drag`, extended to keep `rectangle` between `start` and the finger. */
export function attachSelectionBox(drag: ToolDrag, start: ScreenPoint, rectangle: SharedRectangle): ToolDrag {
  return {
    onMove(point) {
      rectangle.set(createRectangle(start, point));
      drag.onMove?.(point);
    },
    onEnd(point) {
      rectangle.set(null);
      drag.onEnd(point);
    },
    onCancel() {
      rectangle.set(null);
      drag.onCancel?.();
    },
  };
}

export function SelectionBox({ rectangle }: { rectangle: SharedRectangle }): ReactElement {
  const styles = useStyles();
  const boxStyle = useAnimatedStyle(() => {
    const box = rectangle.get();
    return {
      opacity: box ? 1 : 0,
      left: box?.x ?? 0,
      top: box?.y ?? 0,
      width: box?.width ?? 0,
      height: box?.height ?? 0,
    };
  });
  return <Animated.View style={[styles.box, boxStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.selection,
    backgroundColor: `${colors.selection}24`,
    pointerEvents: 'none',
  },
}));
