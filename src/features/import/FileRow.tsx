import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Button, ListRow } from '@/shared/ui';

interface FileRowProps {
  name: string;
  detail: string;
  onChange?(): void;
}

export function FileRow({ name, detail, onChange }: FileRowProps): ReactElement {
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={name}
      subtitle={detail}
      action={
        onChange && <Button label="Change" aria-label="Change file" variant="text" isCompact onPress={onChange} />
      }
      hasDivider={false}
    />
  );
}
