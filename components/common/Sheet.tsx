import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII } from '../../context/theme';

interface SheetProps {
  readonly header: ReactNode;
  readonly children: ReactNode;
  /** The greatest height, as a fraction of the window's. */
  readonly heightFraction: number;
  readonly isFullHeight: boolean;
  readonly paddingBottom: number;
  readonly onClose: () => void;
  readonly onHeightChange: (height: number) => void;
}

const HANDLE_HEIGHT = 64;
const TOP_CLEARANCE = 12;
const ANIMATION = { duration: 220 };

/** The sheet takes its handle as a component type, which must keep its identity, so the header arrives by context. */
const HeaderContext = createContext<ReactNode>(null);

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      {use(HeaderContext)}
    </View>
  );
}

/** The phone form of `Panel`. Only the header drags it, which leaves the content's own gestures free. */
export function Sheet({
  header,
  children,
  heightFraction,
  isFullHeight,
  paddingBottom,
  onClose,
  onHeightChange,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + TOP_CLEARANCE;
  const windowHeight = useWindowDimensions().height;
  const [areaHeight, setAreaHeight] = useState(windowHeight);
  const maxHeight = Math.min(areaHeight - topInset, windowHeight * heightFraction) - HANDLE_HEIGHT;
  const sheetRef = useRef<BottomSheet>(null);

  function handleSwipeClose(): void {
    onClose();
    // The caller can keep the sheet mounted, as when it asks before discarding a form.
    sheetRef.current?.expand();
  }

  return (
    <View
      pointerEvents="box-none"
      style={styles.area}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <HeaderContext value={header}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={ANIMATION}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={handleSwipeClose}
        >
          <BottomSheetView>
            <View
              style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}
              onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + HANDLE_HEIGHT)}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1 },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.14)',
  },
  handle: { height: HANDLE_HEIGHT, justifyContent: 'flex-end' },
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
