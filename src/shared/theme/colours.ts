/** Colours that are drawn over photos or client colours, and so do not change with the theme. */
const fixedColours = {
  onClientColour: '#FFFFFF',
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.7)',
  switchThumb: '#FFFFFF',
};

export const lightColours = {
  ...fixedColours,
  background: '#FFFFFF',
  surface: '#F3F5F5',
  surfaceRaised: '#FFFFFF',
  divider: '#E4E8E8',
  border: '#8A9395',
  textPrimary: '#141819',
  textSecondary: '#5C6366',
  accent: '#00756E',
  accentSurface: '#E0F5F3',
  onAccent: '#FFFFFF',
  danger: '#C2283C',
  dangerSurface: '#FDECEE',
  onDanger: '#FFFFFF',
  warning: '#8F5200',
  warningSurface: '#FFF3DC',
  scrim: 'rgba(0, 0, 0, 0.32)',
};

export type Colours = typeof lightColours;

export const darkColours: Colours = {
  ...fixedColours,
  background: '#17191A',
  surface: '#242829',
  surfaceRaised: '#3A4042',
  divider: '#303536',
  border: '#737C7E',
  textPrimary: '#F4F6F6',
  textSecondary: '#A6AEB0',
  accent: '#4FD1C5',
  accentSurface: '#123532',
  onAccent: '#04211F',
  danger: '#FF8A96',
  dangerSurface: '#3D1D22',
  onDanger: '#2B070C',
  warning: '#F5BE5B',
  warningSurface: '#3A2C10',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const markupColours = { red: '#FF453A', yellow: '#FFD60A', white: '#FFFFFF' } as const;

export const clientColours = ['#C8374B', '#B85A12', '#4C7F1B', '#0B7F79', '#1673B8', '#4F48C4', '#96449B'] as const;

/** Returns the same colour for `clientId` on every screen and device. */
export function getClientColour(clientId: string): string {
  const checksum = Array.from(clientId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return clientColours[checksum % clientColours.length] ?? clientColours[0];
}

/** The meaning of a tinted element, such as a badge, a banner or a card. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export interface ColourPair {
  foreground: string;
  background: string;
}

export function getToneColours(colours: Colours, tone: Tone): ColourPair {
  if (tone === 'neutral') return { foreground: colours.textSecondary, background: colours.surface };
  return { foreground: colours[tone], background: colours[`${tone}Surface`] };
}
