import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../src/data/error-text';
import { DomainError } from '../../src/utils/errors';
import { findHuckelError, getTotalCharge } from '../../src/utils/orbitals/huckel-parameters';
import { computeComposition, convertToSubscripts, formatFormula } from '../../src/utils/structure/composition';
import type { Structure } from '../../src/utils/structure/types';
import { AppText } from '../common/AppText';
import { EmptyState, ErrorState } from '../common/EmptyState';
import { navigateBack } from '../common/Screen';
import { ORBITAL_ICON } from './icons';
import { describeCharge } from './orbital-text';

interface CalculationPromptProps {
  readonly structure: Structure;
  /** Of the last attempt, or null. */
  readonly error: unknown;
  readonly onCalculate: () => void;
}

/** Offers the extended Hückel calculation, or says why this structure cannot have one. */
export function CalculationPrompt({ structure, error, onCalculate }: CalculationPromptProps): ReactElement {
  const failure = findHuckelError(structure) ?? error;
  if (failure instanceof DomainError && failure.code.startsWith('huckel-')) {
    return (
      <EmptyState
        icon={ORBITAL_ICON}
        title="Orbitals cannot be calculated"
        message={getErrorText(failure)}
        action={{ label: 'Back to Workspace', onPress: navigateBack }}
      >
        <AppText variant="secondary" style={styles.note}>
          To see orbitals from another program, import its cube or Molden file.
        </AppText>
      </EmptyState>
    );
  }
  if (failure) return <ErrorState title="The calculation stopped" error={failure} onRetry={onCalculate} />;
  const formula = convertToSubscripts(formatFormula(computeComposition(structure.sites)));
  return (
    <EmptyState
      icon={ORBITAL_ICON}
      title="See the HOMO and LUMO"
      message="Extended Hückel theory runs on this device. It is qualitative: trust the shapes more than the energies."
      action={{ label: 'Calculate orbitals', onPress: onCalculate }}
    >
      <AppText variant="secondary" style={styles.note}>
        {`${formula}, ${describeCharge(getTotalCharge(structure))}. The atoms are used as they are, so add hydrogens and optimise first.`}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: 300, marginTop: 8, textAlign: 'center' } });
