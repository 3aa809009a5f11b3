import type { ComponentType } from 'react';

export interface IconProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon or `Horseshoe`. Primitives take the component, and choose its size and colour. */
export type Icon = ComponentType<IconProps>;
