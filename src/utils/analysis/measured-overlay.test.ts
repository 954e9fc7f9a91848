import { alignMeasuredPattern } from './measured-overlay';

test('the overlay is shifted, cut to the range, and scaled by its strongest point there', () => {
  const overlay = {
    fileName: 'scan.xy',
    pattern: { twoThetaDegrees: [4, 10, 20], intensities: [900, 50, 200] },
    measuredScale: 0.5,
    zeroShiftDegrees: 0.25,
  };
  expect(alignMeasuredPattern(overlay, [5, 90])).toEqual({ twoThetaDegrees: [10.25, 20.25], intensities: [12.5, 50] });
});
