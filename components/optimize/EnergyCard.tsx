import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, RADII, useTheme } from '../../context/theme';
import { MAX_STEP_COUNT } from '../../src/utils/force-field/optimization-frame';
import type { OptimizationSnapshot } from '../../src/utils/force-field/optimize';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { formatQuantity } from './status-text';

const CURVE_WIDTH = 320;
const CURVE_HEIGHT = 56;
const CURVE_MARGIN = 3;
const PLACEHOLDER = '–';

/** Returns the SVG path of the energies, stretched over the whole box. */
function buildCurvePath(energies: readonly number[]): string {
  const [minimum, maximum] = [Math.min(...energies), Math.max(...energies)];
  const points = energies.map((energy, step) => {
    const height = (energy - minimum) / (maximum - minimum || 1);
    const y = CURVE_HEIGHT - CURVE_MARGIN - height * (CURVE_HEIGHT - 2 * CURVE_MARGIN);
    return `${((CURVE_WIDTH * step) / (energies.length - 1)).toFixed(1)},${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

function Reading({ label, value, unit }: { label: string; value: string; unit: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value} ${unit}`} style={styles.reading}>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <AppText variant="fieldValue" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </AppText>
      <AppText variant="tool" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {unit}
      </AppText>
    </View>
  );
}

/** The step, the energy and the gradient, over a curve of the energy at each step. It keeps its height while empty. */
export function EnergyCard({ snapshot }: { snapshot: OptimizationSnapshot | null }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { frame, energies = [] } = snapshot ?? {};
  const curvePath = buildCurvePath(energies.length > 1 ? energies : [0, 0]);
  return (
    <View style={styles.card}>
      <View style={styles.readings}>
        <Reading
          label="Step"
          value={frame ? String(frame.stepCount) : PLACEHOLDER}
          unit={`of ${formatCount(MAX_STEP_COUNT, 'step')}`}
        />
        <Reading label="UFF energy" value={frame ? formatQuantity(frame.energy, 2) : PLACEHOLDER} unit="kcal/mol" />
        <Reading
          label="RMS gradient"
          value={frame ? formatQuantity(frame.rmsGradient, 4) : PLACEHOLDER}
          unit="kcal/mol/Å"
        />
      </View>
      <View accessible role="img" aria-label="Energy at each step">
        <Svg
          width="100%"
          height={CURVE_HEIGHT}
          viewBox={`0 0 ${CURVE_WIDTH} ${CURVE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`${curvePath}V${CURVE_HEIGHT}H0Z`} fill={colors.primary} fillOpacity={0.14} />
          <Path d={curvePath} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 12, gap: 8, borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outline },
  readings: { flexDirection: 'row', gap: 8 },
  reading: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
