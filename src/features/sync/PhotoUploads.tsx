import Check from 'lucide-react-native/icons/check';
import ImageUp from 'lucide-react-native/icons/image-up';
import type { ReactElement } from 'react';
import { photoQueries } from '@/queries/photos';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { ListRow, SectionHeader } from '@/shared/ui';

export function PhotoUploads(): ReactElement | null {
  const uploads = useStoreQuery(photoQueries.uploads()).data?.filter(({ rejectionCode }) => !rejectionCode);
  if (!uploads) return null;
  const failedCount = uploads.filter(({ failureCount }) => failureCount > 0).length;
  return (
    <>
      <SectionHeader title="Photo uploads" />
      {uploads.length === 0 ? (
        <ListRow icon={Check} tone="secondary" title="No photos waiting" />
      ) : (
        <ListRow
          icon={ImageUp}
          title={`${formatCount(uploads.length, 'photo')} to upload`}
          subtitle={
            failedCount > 0
              ? `${failedCount} didn't get through and will be tried again`
              : 'Safe on this phone until then'
          }
        />
      )}
    </>
  );
}
