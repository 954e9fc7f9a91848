/** The number parser of every file format. It reads in place, since slicing and `Number` take three times as long. */

export interface TextCursor {
  readonly text: string;
  /** Index of the next character to read. */
  position: number;
}

const SPACE = 32;
const PLUS = 43;
const COMMA = 44;
const MINUS = 45;
const PERIOD = 46;
const ZERO = 48;
const LOWERCASE_D = 100;
const LOWERCASE_E = 101;
const LOWERCASE_BIT = 32;
/** Text copied from a PDF or a word processor has these in place of a hyphen. */
const EN_DASH = 0x2013;
const UNICODE_MINUS = 0x2212;

/** Powers of ten up to this are exact, so a number of up to 15 digits is rounded correctly. */
const MAX_EXACT_EXPONENT = 22;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_EXACT_EXPONENT + 1 }, (_, exponent) => Number(`1e${exponent}`));

function isDigit(code: number): boolean {
  return code >= ZERO && code <= ZERO + 9;
}

/** Reads "E-05", Fortran's "D+2" and three-digit "-105", or Mathematica's "*^-6". Returns 0 if there is none. */
function scanExponent(cursor: TextCursor): number {
  const { text } = cursor;
  let position = cursor.position;
  const letter = text.charCodeAt(position) | LOWERCASE_BIT;
  if (letter === LOWERCASE_E || letter === LOWERCASE_D) position++;
  else if (text.startsWith('*^', position)) position += 2;
  const hasLetter = position > cursor.position;
  const sign = text.charCodeAt(position);
  if (sign === MINUS || sign === PLUS) position++;
  const digitStart = position;
  let exponent = 0;
  while (isDigit(text.charCodeAt(position))) exponent = exponent * 10 + text.charCodeAt(position++) - ZERO;
  const isBareExponent = sign === MINUS && position - digitStart === 3 && text.charCodeAt(position) !== PERIOD;
  if (position === digitStart || !(hasLetter || isBareExponent)) return 0;
  cursor.position = position;
  return sign === MINUS ? -exponent : exponent;
}

/** Reads the longest decimal number at the cursor and moves past it. Returns NaN if there is no finite number. */
export function scanNumber(cursor: TextCursor): number {
  const { text } = cursor;
  const length = text.length;
  let position = cursor.position;
  let code = text.charCodeAt(position);
  const isNegative = code === MINUS || code === UNICODE_MINUS || code === EN_DASH;
  if (isNegative || code === PLUS) position++;

  const digitStart = position;
  let separatorIndex = -1;
  let mantissa = 0;
  for (; position < length; position++) {
    code = text.charCodeAt(position);
    if (isDigit(code)) mantissa = mantissa * 10 + (code - ZERO);
    else if (separatorIndex < 0 && (code === PERIOD || code === COMMA)) separatorIndex = position;
    else break;
  }
  if (position - digitStart === (separatorIndex < 0 ? 0 : 1)) return NaN;

  cursor.position = position;
  let exponent = separatorIndex < 0 ? 0 : separatorIndex + 1 - position;
  if (position < length && code > SPACE) exponent += scanExponent(cursor);
  const magnitude =
    exponent <= 0 && exponent >= -MAX_EXACT_EXPONENT
      ? mantissa / POWERS_OF_TEN[-exponent]
      : mantissa * Math.pow(10, exponent);
  if (!(magnitude < Infinity)) return NaN;
  // Subtraction, unlike negation, turns "-0.000" into +0.
  return isNegative ? 0 - magnitude : magnitude;
}

/** Returns NaN unless all of `text`, apart from surrounding whitespace, is one finite number. */
export function parseNumber(text: string): number {
  const cursor = { text: text.trim(), position: 0 };
  const value = scanNumber(cursor);
  return cursor.position === cursor.text.length ? value : NaN;
}
