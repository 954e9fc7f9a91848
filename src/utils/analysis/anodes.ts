/** Kα lines of laboratory X-ray tubes, in Å. Rounded from NIST's X-ray Transition Energies Database (SRD 128). */

export interface Anode {
  readonly element: string;
  readonly alpha1Angstrom: number;
  readonly alpha2Angstrom: number;
}

export const ANODES: readonly Anode[] = [
  { element: 'Cu', alpha1Angstrom: 1.5406, alpha2Angstrom: 1.54443 },
  { element: 'Co', alpha1Angstrom: 1.789, alpha2Angstrom: 1.79284 },
  { element: 'Mo', alpha1Angstrom: 0.7093, alpha2Angstrom: 0.71361 },
  { element: 'Cr', alpha1Angstrom: 2.2897, alpha2Angstrom: 2.29365 },
  { element: 'Fe', alpha1Angstrom: 1.936, alpha2Angstrom: 1.93997 },
  { element: 'Ag', alpha1Angstrom: 0.5594, alpha2Angstrom: 0.56381 },
];

/** The intensity of Kα₂ relative to Kα₁. */
export const ALPHA2_WEIGHT = 0.5;

const MATCH_TOLERANCE_ANGSTROM = 1e-4;

/** Returns the anode whose Kα₁ line has this wavelength, if any. */
export function findAnode(wavelengthAngstrom: number): Anode | undefined {
  return ANODES.find((anode) => Math.abs(anode.alpha1Angstrom - wavelengthAngstrom) < MATCH_TOLERANCE_ANGSTROM);
}
