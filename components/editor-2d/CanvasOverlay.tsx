import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, RADII, SCREEN_MARGIN } from '../../context/theme';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import type { MoleculeSummary } from '../../src/utils/molecule/drawing/chemistry';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { Notice } from '../common/Notice';

interface CanvasOverlayProps {
  /** Null while the canvas is empty. */
  readonly summary: MoleculeSummary | null;
  readonly hint: string;
  /** Why the drawing could not be built. It takes the place of the summary's notice. */
  readonly errorText: string | null;
  readonly onTidy: () => void;
  readonly onFit: () => void;
  readonly onClear: () => void;
  /** Floats at the bottom. */
  readonly children: ReactNode;
}

const TIDY_ICON = 'M10 6l1.9 5.1L17 13l-5.1 1.9L10 20l-1.9-5.1L3 13l5.1-1.9zM18.5 3v5M16 5.5h5';

export function describeValenceErrors(count: number): string {
  return `${formatCount(count, 'atom has', 'atoms have')} too many bonds.`;
}

function StatusNotice({
  summary,
  errorText,
}: {
  summary: MoleculeSummary;
  errorText: string | null;
}): ReactElement | null {
  const styles = useStyles();
  const { valenceErrorCount, undefinedCenterCount } = summary;
  if (errorText !== null) return <Notice tone="error" message={errorText} style={styles.notice} />;
  if (valenceErrorCount > 0) {
    const message = `${describeValenceErrors(valenceErrorCount)} Remove a bond or add a charge.`;
    return <Notice tone="error" message={message} style={styles.notice} />;
  }
  if (undefinedCenterCount === 0) return null;
  const message = `${formatCount(undefinedCenterCount, 'stereocentre')} could be R or S. Add a wedge to choose.`;
  return <Notice message={message} style={styles.notice} />;
}

/** The hints, notices and buttons over the canvas. Only the buttons take touches. */
export function CanvasOverlay({
  summary,
  hint,
  errorText,
  onTidy,
  onFit,
  onClear,
  children,
}: CanvasOverlayProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {summary ? (
        <View pointerEvents="box-none" style={styles.top}>
          <View pointerEvents="none" style={styles.hint}>
            <AppText variant="caption">{hint}</AppText>
          </View>
          <View style={styles.actions}>
            <IconButton label="Tidy drawing" icon={TIDY_ICON} onPress={onTidy} />
            <IconButton label="Fit drawing" icon={ICONS.fitView} onPress={onFit} />
            <IconButton label="Clear drawing" icon={ICONS.delete} onPress={onClear} />
          </View>
        </View>
      ) : (
        <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.welcome]}>
          <AppText variant="heading">Tap or drag to draw</AppText>
          <AppText variant="secondary" style={styles.welcomeText}>
            Hydrogens are added for you.{'\n'}Use two fingers to zoom and pan.
          </AppText>
        </View>
      )}
      <View pointerEvents="box-none" style={[styles.bottom, isWide && styles.wideBottom]}>
        {summary && <StatusNotice summary={summary} errorText={errorText} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 4 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  hint: { flex: 1, paddingLeft: SCREEN_MARGIN - 10 },
  actions: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  welcome: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  welcomeText: { textAlign: 'center' },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
  wideBottom: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  notice: { width: '100%', maxWidth: 440, flexShrink: 1, pointerEvents: 'none' },
}));
