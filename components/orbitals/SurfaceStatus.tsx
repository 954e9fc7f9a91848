import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import { getErrorText } from '../../src/data/error-text';
import type { Lobes, LobeState } from '../../src/hooks/useLobes';
import { formatIsovalue } from '../../src/utils/orbitals/isovalue';
import { Notice } from '../common/Notice';

function findHint({ isovalue, statistics: { min, max, boundaryMagnitude } }: Lobes): string | null {
  const peak = Math.max(max, -min);
  if (peak === 0) return 'Every value is zero, so there is no surface.';
  if (peak <= isovalue) {
    return `No surface at this isovalue. Lower it below ${formatIsovalue(Number(peak.toPrecision(2)))}.`;
  }
  return boundaryMagnitude > isovalue ? 'The surface reaches the edge of the grid and is closed off there.' : null;
}

/** Floats over the view, so that its appearance never moves the slider under the finger. */
export function SurfaceStatus({ state, fieldIndex }: { state: LobeState; fieldIndex: number }): ReactElement | null {
  const { lobes, error, retryLobes } = state;
  if (error) {
    const action = { label: 'Retry', onPress: retryLobes };
    return <Notice tone="error" message={getErrorText(error)} action={action} style={styles.notice} />;
  }
  const hint = lobes?.fieldIndex === fieldIndex ? findHint(lobes) : null;
  return hint ? <Notice message={hint} style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: 4, left: SCREEN_MARGIN, right: 60, maxWidth: 480 },
});
