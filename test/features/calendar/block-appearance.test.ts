import { getBlockColours } from '@/features/calendar/block-appearance';
import { clientColours, darkColours, lightColours } from '@/shared/theme/colours';
import { getContrastRatio } from '../../support/contrast';

describe.each([
  ['light', lightColours],
  ['dark', darkColours],
])('in the %s theme', (_, colours) => {
  test.each(['booked', 'done', 'cancelled', 'noShow'] as const)(
    'a %s block has a contrast of 4.5 for every client',
    (status) => {
      const ratios = clientColours.map((clientColour) => {
        const { text, background } = getBlockColours(status, clientColour, colours);
        return getContrastRatio(text, background);
      });
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
