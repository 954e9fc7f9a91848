import { readMeasuredPattern } from './measured-pattern';

const PATTERN = { twoThetaDegrees: [10, 10.5, 11], intensities: [120, 1250.5, 98] };

test.each([
  ['spaces', '10.0 120\n10.5  1250.5\n 11.0 98\n'],
  ['an error column and a wavelength line', '1.5406\n10.0 120 11\n10.5 1250.5 35\n11.0 98 10'],
  ['tabs and CR', '10.0\t120\r10.5\t1250.5\r11.0\t98'],
  ['commas', '2theta,I\r\n10,120\r\n10.5,1250.5\r\n11,98\r\n'],
  ['commas and spaces', '10, 120\n10.5, 1250.5\n11, 98'],
  ['semicolons and decimal commas', 'Probe 3\n\nWinkel;Impulse\n10,0;120\n10,5;1250,5\n11,0;98\n;\n'],
  ['spaces and decimal commas', '10,0 120,0\n10,5 1250,5\n11,0 98,0'],
  ['quoted decimal commas', '"10,0","120"\n"10,5","1250,5"\n"11,0","98"'],
  ['grouped thousands', '10.0,120\n10.5,"1,250.5"\n11.0,98'],
  ['thousands grouped by a point', '10,0;120\n10,5;1.250,5\n11,0;98'],
  ['a title that holds numbers', '2024 03 15\n10.0 120\n10.5 1250.5\n11.0 98'],
  ['comments and a footer', '# scan\n10.0 120\n! pause\n10.5 1250.5\n11.0 98\nEND'],
  ['full-width digits', '１０ １２０\n10.5 1250.5\n11 98'],
  ['exponents', '1.00E+01 1.2E+02\n1.05E+01 1.2505E+03\n1.10E+01 9.8E+01'],
  ['a descending scan', '11 98\n10.5 1250.5\n10 120'],
  ['a row number before the angle', 'No,Angle,Counts\n1,10,120\n2,10.5,1250.5\n3,11,98'],
  [
    'a counting time before the intensity',
    '[Scan points]\nAngle, TimePerStep, Intensity, ESD\n10, 2, 120, 11\n10.5, 2, 1250.5, 35\n11, 2, 98, 10',
  ],
])('a file with %s gives the same pattern', (_, text) => {
  expect(readMeasuredPattern(text)).toEqual(PATTERN);
});

test.each([
  ['no numbers', 'data_NaCl\n_cell_length_a 5.64', 'rows of two numbers'],
  ['nothing', '', 'rows of two numbers'],
  ['text among the data', '10 1\n11 2\n12 n/a\n13 4', 'line 3: expected an intensity, found "n/a"'],
  ['text in the first row', 'Angle,I\nn/a,1\n11,2\n12,3\n13,4', 'line 2: expected an angle'],
  ['a spreadsheet error', '10,1\n#N/A,2\n12,3\n13,4', 'line 2: expected an angle'],
  ['an empty intensity', '10,1,1\n11,,2\n12,3,1\n13,4,1', 'line 2: expected an intensity'],
  ['two scans', '10 1\n11 2\n12 3\n10 4\n11 5', 'line 4: 2θ 10 after 12 is not monotonic'],
  ['commas as both separators', '10,0,120\n10,5,130\n11,0,98', 'line 2: 2θ 10 after 10 is not monotonic'],
  ['a Q axis', 'Q (1/A),I\n1,5\n2,6\n3,7', 'line 1: expected a column of 2θ'],
  ['times of flight', '1000 5\n1001 6\n1002 7', 'line 1: expected an angle 2θ of at most 180°'],
])('a file with %s is refused with the cause', (_, text, message) => {
  expect(() => readMeasuredPattern(text)).toThrow(message);
});
