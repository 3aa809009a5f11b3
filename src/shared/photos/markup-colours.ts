export const MARKUP_OUTLINE_COLOUR = 'rgba(0, 0, 0, 0.35)';
export const MARKUP_LABEL_BACKGROUND = 'rgba(0, 0, 0, 0.75)';
