/** Reads a measured powder pattern: columns of 2θ and intensity, as .xy, .xye, .csv and .txt files hold them. */
import { parse as parseCsv } from 'papaparse';

import { DomainError } from '../errors';
import { createFileError, createValueError, type FileLocation } from '../formats/text/file-error';
import { LineReader } from '../formats/text/line-reader';
import { parseNumber } from '../formats/text/number';
import { findMinimumBy, sumValues } from '../numbers';

export interface MeasuredPattern {
  /** Increasing. */
  readonly twoThetaDegrees: readonly number[];
  /** In the file's own unit. */
  readonly intensities: readonly number[];
}

interface Line extends FileLocation {
  readonly text: string;
}

interface Row extends Line {
  readonly fields: readonly string[];
  readonly isNumeric: boolean;
}

const MAX_LINE_COUNT = 200_000;
const MIN_POINT_COUNT = 3;
const DELIMITER_SAMPLE_SIZE = 200;
/** In order of preference. A space stands for any run of whitespace. */
const DELIMITERS = [';', '\t', ',', '|', ' '];
/** A spreadsheet's "#N/A" or "#DIV/0!" is a damaged value, not a comment. */
const COMMENT_PATTERN = /^\s*"?(?!#N\/A|#[A-Z/0]+[!?])[#!*%'/]/;
const ANGLE_HEADER_PATTERN = /theta|θ|angle|\b2th|\btth\b|^pos/i;
const INTENSITY_HEADER_PATTERN = /^(?!.*(esd|err|sig|time|calc)).*(intens|count|cps|obs|^[iy]\b)/i;
const OTHER_AXIS_HEADER_PATTERN = /^(q|d|tof|d.spacing)(\b|_)/i;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

function readLines(text: string): Line[] {
  const reader = new LineReader(text, 'pattern');
  const lines: Line[] = [];
  while (reader.advanceToContentLine()) {
    lines.push({ formatName: reader.formatName, lineNumber: reader.lineNumber, text: reader.getLine() });
    if (lines.length > MAX_LINE_COUNT) {
      throw new DomainError('pattern-too-long', `pattern has over ${MAX_LINE_COUNT} lines`, { limit: MAX_LINE_COUNT });
    }
  }
  return lines;
}

function splitFields(text: string, delimiter: string): string[] {
  if (delimiter === ' ') return text.replace(/"/g, '').trim().split(/\s+/);
  const fields = text.includes('"') ? parseCsv<string[]>(text, { delimiter }).data[0] : text.split(delimiter);
  return fields.map((field) => field.trim());
}

/** Reads "1,234.5" or "1.234,5". A lone separator before three digits groups them unless it is `decimalMark`. */
function parseGroupedNumber(field: string, decimalMark?: string): number {
  const separator = GROUPED_NUMBER_PATTERN.exec(field)?.[1];
  const isGrouped = separator !== undefined && separator !== decimalMark;
  return parseNumber(isGrouped ? field.split(separator).join('') : field);
}

function splitLine(line: Line, delimiter: string): Row {
  const fields = splitFields(line.text, delimiter);
  const numberCount = fields.filter((field) => !Number.isNaN(parseGroupedNumber(field))).length;
  const startsWithNumber = !Number.isNaN(parseNumber(fields.find((field) => field !== '') ?? ''));
  return { ...line, fields, isNumeric: startsWithNumber && numberCount >= 2 };
}

/** A row that splits into nothing but plain numbers counts twice. */
function scoreRow({ isNumeric, fields }: Row): number {
  if (!isNumeric) return 0;
  return fields.every((field) => field === '' || !Number.isNaN(parseNumber(field))) ? 2 : 1;
}

/** Returns the delimiter that turns the most lines into numbers. */
function chooseDelimiter(lines: readonly Line[]): string {
  const step = Math.ceil(lines.length / DELIMITER_SAMPLE_SIZE);
  const sample = lines.filter((_, index) => index % step === 0);
  return findMinimumBy(
    DELIMITERS,
    (delimiter) => -sumValues(sample.map((line) => scoreRow(splitLine(line, delimiter)))),
  );
}

/** Returns the indices of the 2θ and intensity columns: those that the header names, or else the first two. */
function chooseColumns(firstRow: Row, header: Line | undefined, delimiter: string): [number, number] {
  const filledColumns = firstRow.fields.flatMap((field, index) => (field === '' ? [] : [index]));
  const names = header ? splitFields(header.text.replace(/^\s*[#!%]+ */, ''), delimiter) : [];
  if (!header || names.length !== firstRow.fields.length) return [filledColumns[0], filledColumns[1]];
  const namedAngleColumn = names.findIndex((name) => ANGLE_HEADER_PATTERN.test(name));
  const angleColumn = namedAngleColumn >= 0 ? namedAngleColumn : filledColumns[0];
  if (namedAngleColumn < 0 && OTHER_AXIS_HEADER_PATTERN.test(names[angleColumn])) {
    throw createValueError(header, 'a column of 2θ', names[angleColumn]);
  }
  const otherColumns = filledColumns.filter((column) => column !== angleColumn);
  return [
    angleColumn,
    otherColumns.find((column) => INTENSITY_HEADER_PATTERN.test(names[column])) ??
      otherColumns.find((column) => column > angleColumn) ??
      otherColumns[0],
  ];
}

function readPoint(row: Row, [angleColumn, intensityColumn]: [number, number], decimalMark: string): [number, number] {
  const angleText = row.fields[angleColumn] ?? '';
  const intensityText = row.fields[intensityColumn] ?? '';
  const angle = parseNumber(angleText);
  if (!(Math.abs(angle) <= 180)) throw createValueError(row, 'an angle 2θ of at most 180°', angleText);
  const intensity = parseGroupedNumber(intensityText, decimalMark);
  if (Number.isNaN(intensity)) throw createValueError(row, 'an intensity', intensityText);
  return [angle, intensity];
}

/** Returns the indices of the first and last data rows. A damaged row under the header is data, not a title. */
function findDataBlock(rows: readonly Row[], fieldCount: number): [number, number] {
  // A title row can hold numbers too, but seldom as many fields as the data.
  const hasFieldCount = (row: Row): boolean => row.fields.length === fieldCount;
  const isNumber = (field: string): boolean => !Number.isNaN(parseNumber(field));
  const firstIndex = rows.findIndex((row) => row.isNumeric && hasFieldCount(row));
  const [header, nextRow] = [rows[firstIndex - 2], rows[firstIndex - 1]];
  const isHeader =
    header && hasFieldCount(header) && ANGLE_HEADER_PATTERN.test(header.text) && !header.fields.some(isNumber);
  const isFirstRowDamaged = isHeader && hasFieldCount(nextRow) && nextRow.fields.some(isNumber);
  return [isFirstRowDamaged ? firstIndex - 1 : firstIndex, rows.findLastIndex((row) => row.isNumeric)];
}

/** Title rows, comments and a footer are skipped. Any other text between the data rows is an error. */
export function readMeasuredPattern(text: string): MeasuredPattern {
  const lines = readLines(text.normalize('NFKC'));
  const delimiter = chooseDelimiter(lines);
  const rows = lines.map((line) => splitLine(line, delimiter));
  const numericRows = rows.filter((row) => row.isNumeric);
  if (numericRows.length < MIN_POINT_COUNT) {
    const message = `pattern has ${numericRows.length} rows of two numbers; expected at least ${MIN_POINT_COUNT}`;
    throw new DomainError('pattern-no-data', message);
  }

  const [firstIndex, lastIndex] = findDataBlock(rows, numericRows[numericRows.length >> 1].fields.length);
  const header = rows.slice(0, firstIndex).findLast((row) => /\p{L}/u.test(row.text));
  const columns = chooseColumns(rows[firstIndex], header, delimiter);
  const dataRows = rows
    .slice(firstIndex, lastIndex + 1)
    .filter((row) => !COMMENT_PATTERN.test(row.text) && row.text !== header?.text && row.fields.some(Boolean));
  const decimalMark = dataRows.some((row) => row.fields[columns[0]]?.includes(',')) ? ',' : '.';
  const points = dataRows.map((row) => readPoint(row, columns, decimalMark));

  const direction = points[points.length - 1][0] < points[0][0] ? -1 : 1;
  points.forEach(([angle], index) => {
    if (index === 0 || direction * (angle - points[index - 1][0]) > 0) return;
    const message = `2θ ${angle} after ${points[index - 1][0]} is not monotonic`;
    throw createFileError(dataRows[index], 'pattern-not-monotonic', message, { angle });
  });
  if (direction < 0) points.reverse();
  return { twoThetaDegrees: points.map(([angle]) => angle), intensities: points.map(([, intensity]) => intensity) };
}
