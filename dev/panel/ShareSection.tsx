import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SharedFile } from '@/platform/share';
import { Row, Section, type SectionProps } from './controls';

function getFileName({ path }: SharedFile): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function ShareSection({ device }: SectionProps): ReactElement | null {
  const item = useStore(device.share.latestItemStore);
  if (!item) return null;

  async function downloadFile(file: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = `data:${file.mimeType};base64,${await device.files.readBase64(file.path)}`;
    link.download = getFileName(file);
    link.click();
  }

  return (
    <Section title="Last shared">
      {item.type === 'text' ? (
        <Row detail={item.text} />
      ) : (
        <Row label={getFileName(item)}>
          <button onClick={() => downloadFile(item)}>Download</button>
        </Row>
      )}
    </Section>
  );
}
