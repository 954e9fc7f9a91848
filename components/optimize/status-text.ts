import type { OptimizationState } from '../../context/optimization-store';
import { getErrorText } from '../../src/data/error-text';
import { GRADIENT_TOLERANCE, MAX_STEP_COUNT } from '../../src/utils/force-field/optimization-frame';
import type { OptimizationScope, OptimizationSnapshot } from '../../src/utils/force-field/optimize';
import { formatCount, formatDecimal } from '../../src/utils/text/number-text';

export interface StatusText {
  readonly title: string;
  readonly detail: string;
  readonly tone: 'success' | 'info' | 'warning';
}

const TOLERANCE_TEXT = `${GRADIENT_TOLERANCE} kcal/mol/Å`;
/** Larger values belong to overlapping atoms and would not fit the readout. */
const MAX_PLAIN_VALUE = 1e6;

export function formatQuantity(value: number, decimalCount: number): string {
  return Math.abs(value) < MAX_PLAIN_VALUE
    ? formatDecimal(value, decimalCount)
    : value.toExponential(2).replace('-', '−');
}

function describeConvergence({ scope, frame, energies }: OptimizationSnapshot): StatusText {
  if (scope.freeAtomCount === 0) {
    const detail = scope.frameworkKind
      ? 'Add an atom or a molecule to relax it on the framework.'
      : 'There is no atom that is free to move. Add one, or release a fixed one.';
    return { title: 'Nothing to relax', detail, tone: 'info' };
  }
  if (frame.stepCount === 0) {
    return { title: 'Already relaxed', detail: `The RMS gradient is below ${TOLERANCE_TEXT}.`, tone: 'success' };
  }
  const detail = `The energy changed by ${formatQuantity(frame.energy - energies[0], 2)} kcal/mol.`;
  return { title: `Converged in ${formatCount(frame.stepCount, 'step')}`, detail, tone: 'success' };
}

export function describeStatus({ status, snapshot, error }: OptimizationState): StatusText {
  if (status === 'converged' && snapshot) return describeConvergence(snapshot);
  switch (status) {
    case 'step-limit': {
      const title = `Stopped at the limit of ${formatCount(MAX_STEP_COUNT, 'step')}`;
      return { title, detail: 'Not converged yet. Optimise again to continue.', tone: 'warning' };
    }
    case 'stalled':
      return {
        title: 'Stopped without converging',
        detail: 'No step lowers the energy. Check the bonds.',
        tone: 'warning',
      };
    case 'cancelled': {
      const detail = snapshot ? 'The last state is kept. Undo takes it back.' : 'Nothing was changed.';
      return { title: 'Cancelled', detail, tone: 'info' };
    }
    case 'outdated':
      return { title: 'The structure has changed', detail: 'Optimise again to relax it as it is now.', tone: 'info' };
    case 'failed': {
      const detail = snapshot ? `${getErrorText(error)} The last state is kept.` : getErrorText(error);
      return { title: 'Could not optimise', detail, tone: 'warning' };
    }
    default:
      return { title: 'Relaxing…', detail: `Target gradient: ${TOLERANCE_TEXT}`, tone: 'info' };
  }
}

export function describeFramework(
  { frameworkKind, frameworkAtomCount }: OptimizationScope,
  isReleased: boolean,
): string {
  const framework = `${frameworkKind} framework (${formatCount(frameworkAtomCount, 'atom')})`;
  return isReleased
    ? `The ${framework} can move. The force field is likely to distort it.`
    : `The ${framework} is held in position.`;
}
