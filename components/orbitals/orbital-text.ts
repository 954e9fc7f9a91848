/** The viewer's wording of orbitals and their data. */
import type { OrbitalMetadata } from '../../src/utils/orbitals/dataset';
import type { FieldRow } from '../../src/utils/orbitals/field-list';
import { getTotalCharge } from '../../src/utils/orbitals/huckel-parameters';
import type { Spin } from '../../src/utils/orbitals/wavefunction';
import { formatCount, formatNumber } from '../../src/utils/text/number-text';

export const SPIN_SYMBOLS: Record<Spin, string> = { alpha: 'α', beta: 'β' };

function formatSigned(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

export function formatEnergy(energyEv: number): string {
  return `${formatSigned(energyEv, 2)} eV`;
}

export function formatOccupation(occupation: number): string {
  return formatNumber(occupation, 3);
}

export function describeCharge(charge: number): string {
  return charge === 0 ? 'neutral' : `charge ${formatSigned(charge, 0)}`;
}

export function describeContents(metadata: OrbitalMetadata): string {
  if (metadata.source !== 'cube') return formatCount(metadata.levels.length, 'orbital');
  const { fields } = metadata;
  if (fields.length === 1 && fields[0].orbitalNumber !== null) return `orbital ${fields[0].orbitalNumber}`;
  return formatCount(fields.length, fields.every(({ isOrbital }) => isOrbital) ? 'orbital' : 'grid');
}

export function describeSource(metadata: OrbitalMetadata): string {
  if (metadata.source === 'cube') {
    return [`${metadata.geometry.dimensions.join(' × ')} points`, metadata.description].filter(Boolean).join(' · ');
  }
  if (metadata.source === 'molden') return 'From the Molden file';
  return `Extended Hückel, a qualitative method · ${describeCharge(getTotalCharge(metadata.molecule))}`;
}

/** "HOMO−1", "HOMO β" or "Orbital 21". */
export function getRowTitle({ name, number, level }: FieldRow, hasBothSpins: boolean): string {
  const title = /^(HOMO|LUMO)/.test(name) ? name : `${name} ${number}`;
  return level && hasBothSpins ? `${title} ${SPIN_SYMBOLS[level.spin]}` : title;
}

/** What a screen reader announces. */
export function describeRow(row: FieldRow, hasBothSpins: boolean): string {
  const { number, level } = row;
  const title = getRowTitle(row, hasBothSpins);
  if (!level) return title;
  return `${title}, number ${number}, ${formatEnergy(level.energyEv)}, occupation ${formatOccupation(level.occupation)}`;
}
