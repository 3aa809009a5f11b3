import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { sizes, useTheme } from '@/shared/theme';
import type { IconProps } from './icon';

const OUTLINE =
  'M27 90C13 74 7 58 9 43 12 20 29 7 50 7S88 20 91 43C93 58 87 74 73 90L61 82C72 69 76 57 75 45 73 31 63 23 50 23S27 31 25 45C24 57 28 69 39 82Z';
const NAIL_HOLES = [
  [27, 24],
  [19, 37],
  [17, 52],
  [73, 24],
  [81, 37],
  [83, 52],
] as const;
const HOLE_RADIUS = 2.8;

/** Each hole is a circular subpath, which the even-odd fill rule cuts out of the shoe. */
const HOLE_PATHS = NAIL_HOLES.map(([x, y]) => {
  const arc = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 1 0`;
  return `M${x - HOLE_RADIUS} ${y}${arc} ${2 * HOLE_RADIUS} 0${arc} ${-2 * HOLE_RADIUS} 0Z`;
}).join('');

interface HorseshoeProps extends IconProps {
  /** `dotted` stands for a hoof with no shoe. */
  variant?: 'solid' | 'dotted';
}

export function Horseshoe({ size = sizes.icon, color, variant = 'solid' }: HorseshoeProps): ReactElement {
  const { colours } = useTheme();
  const paint = color ?? (variant === 'solid' ? colours.accent : colours.border);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {variant === 'solid' && <Path d={OUTLINE + HOLE_PATHS} fill={paint} fillRule="evenodd" />}
      <Path
        d={OUTLINE}
        fill="none"
        stroke={paint}
        strokeWidth={variant === 'solid' ? 4 : 3}
        strokeLinejoin="round"
        strokeDasharray={variant === 'dotted' ? [6, 6] : undefined}
      />
    </Svg>
  );
}
