import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL_WIDTH } from '../../context/theme';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { SurfaceBody, SurfaceHeader, type SurfaceBodyProps, type SurfaceHeaderProps } from './SurfaceContent';

/** On a phone on its side, this leaves the structure or the plot beside the panel in full view. */
const LOW_SIDE_PANEL_WIDTH = 344;

/** How far a panel reaches in from the bottom and right edges of the window, keyboard included. */
export interface CoveredArea {
  readonly bottom: number;
  readonly right: number;
}

interface PanelProps extends SurfaceHeaderProps, SurfaceBodyProps {
  /** False for a panel that edits what is behind it: the screen stays live, and a sheet takes about half of it. */
  readonly isModal?: boolean;
  /** Gives a sheet its greatest height whatever its content, as a list needs. */
  readonly isFullHeight?: boolean;
  /** Called with zeros when the panel goes away. */
  readonly onCoverChange?: (area: CoveredArea) => void;
}

/** A bottom sheet on a phone and a side panel in the wide layout. It is open while mounted and its screen is focused. */
export function Panel(props: PanelProps): ReactElement | null {
  return useIsFocused() ? <OpenPanel {...props} /> : null;
}

function OpenPanel({
  title,
  onClose,
  headerAction,
  isModal = true,
  isFullHeight = false,
  onCoverChange,
  ...bodyProps
}: PanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const keyboardHeight = useKeyboardHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  const sideWidth = (useIsLowLayout() ? LOW_SIDE_PANEL_WIDTH : SIDE_PANEL_WIDTH) + insets.right;
  const bottom = (isWide ? 0 : sheetHeight) + keyboardHeight;
  const right = isWide ? sideWidth : 0;
  const reportCover = useEffectEvent((area: CoveredArea) => onCoverChange?.(area));
  useEffect(() => reportCover({ bottom, right }), [bottom, right]);
  useEffect(() => () => reportCover({ bottom: 0, right: 0 }), []);

  return (
    <Overlay isModal={isModal} onClose={onClose}>
      <Sheet
        header={<SurfaceHeader title={title} onClose={onClose} headerAction={headerAction} />}
        sideWidth={isWide ? sideWidth : null}
        heightFraction={isModal ? 1 : 0.56}
        isFullHeight={isFullHeight}
        paddingBottom={keyboardHeight > 0 ? 0 : insets.bottom}
        onClose={onClose}
        onHeightChange={setSheetHeight}
      >
        <SurfaceBody {...bodyProps} />
      </Sheet>
    </Overlay>
  );
}
