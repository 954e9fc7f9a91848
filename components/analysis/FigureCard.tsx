import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FontScaleLimit } from '../common/AppText';
import { Card } from '../common/Card';

interface FigureCardProps {
  /** Controls above the figure. */
  readonly toolbar?: ReactNode;
  /** The figure, or what stands in its place. */
  readonly children: ReactNode;
  /** What the user touched. */
  readonly readout?: string | null;
  /** Shown while there is no readout. */
  readonly hint?: string | null;
  readonly footer?: ReactNode;
}

export function FigureCard({ toolbar, children, readout, hint, footer }: FigureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {toolbar && (
        <FontScaleLimit value={1.1}>
          <View style={styles.toolbar}>{toolbar}</View>
        </FontScaleLimit>
      )}
      <View style={styles.figure}>{children}</View>
      {Boolean(readout ?? hint) && (
        <AppText
          variant="label"
          color={readout ? 'text' : 'secondaryText'}
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={styles.readout}
        >
          {readout ?? hint}
        </AppText>
      )}
      {footer}
    </Card>
  );
}

/** Pushes the controls after it to the end of the toolbar. */
export function ToolbarSpacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  toolbar: {
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  spacer: { flexGrow: 1 },
  figure: { flex: 1 },
  readout: {
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 8,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
