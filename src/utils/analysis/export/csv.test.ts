import { parse } from 'papaparse';

import { writeCsv } from './csv';

const TABLE = { columns: ['h', 'intensity'], rows: [[-1, 1 / 3]] };

test('numbers stay numbers, with eight significant digits', () => {
  expect(writeCsv([], TABLE)).toBe('h,intensity\r\n-1,0.33333333\r\n');
});

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)'])('the project name %s stays text', (name) => {
  expect(parse(writeCsv([['project', name]], TABLE)).data[0]).toEqual(['# project', `'${name}`]);
});

test('a name with commas, quotes and line breaks stays in one cell of one line', () => {
  const [firstLine] = writeCsv([['project', 'a,"b"\n=c']], TABLE).split('\r\n');
  expect(parse(firstLine).data).toEqual([['# project', 'a,"b" =c']]);
});
