import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SurfaceBody, SurfaceHeader, type SurfaceBodyProps, type SurfaceHeaderProps } from './SurfaceContent';

interface DialogProps extends SurfaceHeaderProps, SurfaceBodyProps {
  readonly maxWidth?: number;
}

/** Open while mounted. */
export function Dialog({ title, onClose, headerAction, maxWidth = 420, ...bodyProps }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isModal onClose={onClose}>
      <View
        pointerEvents="box-none"
        style={[
          styles.area,
          { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        <View role="dialog" aria-label={title} style={[styles.dialog, { maxWidth }]}>
          <SurfaceHeader title={title} onClose={onClose} headerAction={headerAction} />
          <SurfaceBody {...bodyProps} />
        </View>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** Called after `onClose`. */
  readonly onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  const footer = (
    <View style={styles.choices}>
      <Button label={cancelLabel} variant="neutral" onPress={onClose} style={styles.choice} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
        style={styles.choice}
      />
    </View>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <AppText color="secondaryText">{message}</AppText>
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1, padding: 12, alignItems: 'center', justifyContent: 'center' },
  // Labels that do not fit side by side get a row each.
  choices: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  choice: { flexGrow: 1, minWidth: '36%' },
  dialog: {
    width: '100%',
    flexShrink: 1,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 12px 40px rgba(0, 0, 0, 0.28)',
  },
}));
