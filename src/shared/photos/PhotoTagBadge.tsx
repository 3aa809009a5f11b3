import type { ReactElement } from 'react';
import { PHOTO_TAG_NAMES } from '@/domain/photos/photo-tags';
import type { PhotoTag } from '@/domain/records';
import { Badge, type BadgeProps } from '@/shared/ui';

export function PhotoTagBadge({ tag, style }: { tag: PhotoTag } & Pick<BadgeProps, 'style'>): ReactElement {
  return <Badge label={PHOTO_TAG_NAMES[tag]} tone={tag === 'watch' ? 'warning' : 'danger'} style={style} />;
}
