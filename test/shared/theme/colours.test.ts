import { clientColours, darkColours, getClientColour, lightColours } from '@/shared/theme/colours';

function getLuminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
