/** The customary hues of heteroatom labels, as [light, dark], each with a contrast of 4.5 or more on the surfaces. */
const LABEL_COLORS: Readonly<Record<string, readonly [string, string]>> = {
  B: ['#A8492F', '#FFB59E'],
  N: ['#2450E0', '#8FB0FF'],
  O: ['#CE1C14', '#FF8A80'],
  F: ['#2F7A12', '#9BE06A'],
  P: ['#A85000', '#FFB061'],
  S: ['#856800', '#F2D64B'],
  Cl: ['#0F7A34', '#63DB8B'],
  Br: ['#9C2F2A', '#F0A08C'],
  I: ['#8A2BB0', '#DDA2F5'],
};

/** Returns undefined for the elements that take the color of the bonds. */
export function findLabelColor(element: string, isDark: boolean): string | undefined {
  return LABEL_COLORS[element]?.[isDark ? 1 : 0];
}
