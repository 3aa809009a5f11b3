import { clientColours, darkColours, getClientColour, lightColours } from '@/shared/theme/colours';
import { getContrastRatio } from '../../support/contrast';

describe.each([
  ['light', lightColours],
  ['dark', darkColours],
])('the %s theme', (_, colours) => {
  test.each([
    ['textPrimary', 'surfaceRaised'],
    ['textSecondary', 'surface'],
    ['accent', 'accentSurface'],
    ['warning', 'warningSurface'],
    ['danger', 'dangerSurface'],
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
  ] as const)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colours[foreground], colours[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(clientColours)('white on the client colour %s has a contrast of at least 4.5', (colour) => {
  expect(getContrastRatio('#FFFFFF', colour)).toBeGreaterThanOrEqual(4.5);
});

test('consecutive client ids use every client colour', () => {
  expect(new Set(['0', '1', '2', '3', '4', '5', '6'].map(getClientColour)).size).toBe(7);
});
