import type { AppointmentStatus } from '@/domain/records';
import type { Colours } from '@/shared/theme';

export const BLOCK_RADIUS = 5;
const DONE_TINT_RATIO = 0.3;

export interface BlockColours {
  background: string;
  border: string;
  text: string;
}

/** Mixes two `#RRGGBB` colours. The result is opaque, so grid lines do not show through it. */
function mixColours(base: string, tint: string, tintRatio: number): string {
  const channels = [1, 3, 5].map((index) => {
    const getChannel = (colour: string) => parseInt(colour.slice(index, index + 2), 16);
    const value = Math.round(getChannel(base) * (1 - tintRatio) + getChannel(tint) * tintRatio);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Only a booked block is solid, so the work that remains stands out. */
export function getBlockColours(status: AppointmentStatus, clientColour: string, colours: Colours): BlockColours {
  switch (status) {
    case 'booked':
      return { background: clientColour, border: clientColour, text: colours.onClientColour };
    case 'done': {
      const background = mixColours(colours.background, clientColour, DONE_TINT_RATIO);
      return { background, border: background, text: colours.textPrimary };
    }
    case 'cancelled':
      return { background: colours.background, border: colours.border, text: colours.textSecondary };
    case 'noShow':
      return { background: colours.background, border: colours.danger, text: colours.danger };
  }
}
