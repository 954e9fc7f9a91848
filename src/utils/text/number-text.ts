const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

/** Parses what a user types: a decimal point or comma, a typographic minus, or a fraction such as 1/3. */
export function parseTypedNumber(text: string): number | null {
  const [numerator, denominator = '1', surplus] = text
    .replace(/,/g, '.')
    .replace(/[−–]/g, '-')
    .split('/')
    .map((part) => part.trim());
  const value = parseDecimal(numerator) / parseDecimal(denominator);
  return surplus === undefined && Number.isFinite(value) ? value : null;
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros. */
export function formatNumber(value: number, decimalCount: number): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** Returns text such as "1 site" or "5,000 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? singular : plural}`;
}
