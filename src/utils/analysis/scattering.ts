/**
 * Scattering amplitudes of neutral atoms, as functions of s = sin θ / λ = g / 2 in 1/Å.
 *
 * X-rays (electrons): Σ aᵢ exp(−bᵢ s²) + c. International Tables C (1992), Table 6.1.1.4.
 * Electrons (Å): Σ aᵢ exp(−bᵢ s²). Peng et al., Acta Cryst. A52, 257 (1996).
 * Neutrons (fm): the real part of the bound coherent length. Sears, Neutron News 3(3), 26 (1992).
 */
import { DomainError } from '../errors';
import electronFormFactors from '../tables/electron-form-factors.json';
import neutronScatteringLengths from '../tables/neutron-scattering-lengths.json';
import xrayFormFactors from '../tables/xray-form-factors.json';

export type Radiation = 'xray' | 'neutron' | 'electron';

/** Σ aᵢ exp(−bᵢ s²) + c. */
export interface FormFactor {
  readonly a: readonly number[];
  readonly b: readonly number[];
  readonly c: number;
}

/** The X-ray and electron expansions hold for s ≤ 2 1/Å. */
export const MAX_FORM_FACTOR_G = 4;

const EXPANSIONS: Record<Radiation, Readonly<Record<string, (Omit<FormFactor, 'c'> & { c?: number }) | undefined>>> = {
  xray: xrayFormFactors,
  electron: electronFormFactors,
  neutron: Object.fromEntries(Object.entries(neutronScatteringLengths).map(([key, c]) => [key, { a: [], b: [], c }])),
};

export function getFormFactor(radiation: Radiation, element: string): FormFactor {
  const expansion = EXPANSIONS[radiation][element];
  if (!expansion) {
    throw new DomainError('missing-form-factor', `no ${radiation} form factor for element ${element}`, {
      radiation,
      element,
    });
  }
  const { a, b, c = 0 } = expansion;
  return { a, b, c };
}

/** Returns the amplitude at `squaredS`, in 1/Å². */
export function evaluateFormFactor({ a, b, c }: FormFactor, squaredS: number): number {
  let amplitude = c;
  for (let term = 0; term < a.length; term++) amplitude += a[term] * Math.exp(-b[term] * squaredS);
  return amplitude;
}
