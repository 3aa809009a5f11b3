export const HOOVES = ['LF', 'RF', 'LH', 'RH'] as const;
export type Hoof = (typeof HOOVES)[number];

export const HOOF_NAMES: Record<Hoof, string> = {
  LF: 'Left fore',
  RF: 'Right fore',
  LH: 'Left hind',
  RH: 'Right hind',
};

export const HOOF_VIEWS = ['sole', 'lateral', 'dorsal', 'other'] as const;
export type HoofView = (typeof HOOF_VIEWS)[number];

export const HOOF_VIEW_NAMES: Record<HoofView, string> = {
  sole: 'Sole',
  lateral: 'Lateral',
  dorsal: 'Dorsal',
  other: 'Other',
};

export type HoofSection = Hoof | HoofView;

export function isHoof(section: HoofSection | null): section is Hoof {
  return HOOVES.some((hoof) => hoof === section);
}

export function isFrontHoof(hoof: Hoof): boolean {
  return hoof === 'LF' || hoof === 'RF';
}
