import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/shared/format';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radius, spacing } from '@/shared/theme';
import { Banner, Text, useAnnouncement } from '@/shared/ui';
import type { CaptureSession } from './use-capture-session';

function describeProblem({ failureCount, isDiskFull }: CaptureSession): string | null {
  const failureText = failureCount > 0 ? `${formatCount(failureCount, "photo wasn't", "photos weren't")} saved. ` : '';
  if (isDiskFull) return `${failureText}Your phone is full. Free up some space to take more.`;
  return failureCount > 0 ? `${failureText}Take ${failureCount === 1 ? 'it' : 'them'} again.` : null;
}

function describeSaved(photoCount: number, isForVisit: boolean): string {
  if (isForVisit) return `${photoCount} saved to this visit.`;
  return `${photoCount} saved. Assign ${photoCount === 1 ? 'it' : 'them'} later.`;
}

export function CaptureNotice({ session, isForVisit }: { session: CaptureSession; isForVisit: boolean }): ReactElement {
  const styles = useStyles();
  const problem = describeProblem(session);
  const savedText = session.photoIds.length > 0 ? describeSaved(session.photoIds.length, isForVisit) : undefined;
  useAnnouncement(savedText);
  return (
    <>
      {problem && <Banner tone="danger" icon={CircleAlert} message={problem} />}
      {savedText && (
        <View style={styles.pill}>
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            variant="captionStrong"
            tone="onMedia"
            align="center"
            isTabular
          >
            {savedText}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    backgroundColor: colours.mediaScrim,
  },
}));
