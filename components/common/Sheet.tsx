import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII } from '../../context/theme';

interface SheetProps {
  readonly header: ReactNode;
  readonly children: ReactNode;
  /** Makes the sheet a column of this width at the right edge, which has the full height and cannot be dragged. */
  readonly sideWidth: number | null;
  /** The greatest height, as a fraction of the window's. */
  readonly heightFraction: number;
  readonly isFullHeight: boolean;
  readonly paddingBottom: number;
  readonly onClose: () => void;
  readonly onHeightChange: (height: number) => void;
}

const HANDLE_HEIGHT = 64;
const SIDE_HANDLE_HEIGHT = 52;
const TOP_CLEARANCE = 12;
/** Above zero, because the library ignores a move to position 0 when its container is resized. */
const SIDE_TOP_CLEARANCE = 4;
const ANIMATION = { duration: 220 };

/** The sheet takes its handle as a component type, which must keep its identity, so its content arrives by context. */
const HandleContext = createContext<ReactNode>(null);

function SheetHandle(): ReactNode {
  return use(HandleContext);
}

/**
 * Both forms of `Panel` as one component tree, so that a rotation keeps the content's state and the focused field.
 * Only the header drags a bottom sheet, which leaves the content's own gestures free.
 */
export function Sheet({
  header,
  children,
  sideWidth,
  heightFraction,
  isFullHeight,
  paddingBottom,
  onClose,
  onHeightChange,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [areaHeight, setAreaHeight] = useState(windowHeight);
  const sheetRef = useRef<BottomSheet>(null);
  const isSide = sideWidth !== null;
  const handleHeight = isSide ? SIDE_HANDLE_HEIGHT : HANDLE_HEIGHT;
  const maxSheetHeight = isSide
    ? areaHeight - insets.top - SIDE_TOP_CLEARANCE
    : Math.min(areaHeight - insets.top - TOP_CLEARANCE, windowHeight * heightFraction);
  const maxHeight = maxSheetHeight - handleHeight;
  const sidePadding = { paddingLeft: isSide ? 0 : insets.left, paddingRight: insets.right };

  function handleSwipeClose(): void {
    onClose();
    // The caller can keep the sheet mounted, as when it asks before discarding a form.
    sheetRef.current?.expand();
  }

  const handle = (
    <View style={[styles.handle, sidePadding, { height: handleHeight }]}>
      {!isSide && <View style={styles.grip} />}
      {header}
    </View>
  );
  return (
    <View
      pointerEvents={isSide ? 'auto' : 'box-none'}
      style={[styles.area, isSide && [styles.sideArea, { width: sideWidth }]]}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <HandleContext value={handle}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animateOnMount={!isSide}
          enablePanDownToClose
          enableHandlePanningGesture={!isSide}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={ANIMATION}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={isSide ? undefined : styles.sheet}
          onClose={handleSwipeClose}
        >
          <BottomSheetView>
            <View
              style={[sidePadding, { maxHeight, paddingBottom }, (isSide || isFullHeight) && { height: maxHeight }]}
              onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + handleHeight)}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </HandleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1 },
  sideArea: { alignSelf: 'flex-end', borderLeftWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    // The line parts the sheet from a card of the same color in the dark theme, where the shadow is invisible.
    boxShadow: `0 -1px 0 ${colors.outline}, 0 -4px 24px rgba(0, 0, 0, 0.14)`,
  },
  handle: { justifyContent: 'flex-end' },
  grip: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
}));
