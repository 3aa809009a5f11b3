import type { ReactElement } from 'react';
import { photoViewerQueries } from '@/queries/photo-viewer';
import { useStoreQuery } from '@/queries/store-query';
import { EditedRecordView } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ThemeProvider } from '@/shared/theme';
import { MarkupEditor } from './MarkupEditor';

export function MarkupScreen({ route }: ScreenProps<'Markup'>): ReactElement {
  const query = useStoreQuery(photoViewerQueries.details(route.params.photoId));
  return (
    <ThemeProvider appearance="dark">
      <EditedRecordView query={query} recordName="photo">
        {(details, isDeleted) => <MarkupEditor details={details} isDeleted={isDeleted} />}
      </EditedRecordView>
    </ThemeProvider>
  );
}
