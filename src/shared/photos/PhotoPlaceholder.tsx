import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '@/domain/photos/photos';
import { createThemedStyles, sizes, spacing, useTheme } from '@/shared/theme';
import { Text, type Icon } from '@/shared/ui';

type PlaceholderStatus = Exclude<PhotoSource['status'], 'ready'>;

const PLACEHOLDERS: Record<PlaceholderStatus, { icon: Icon; message: string } | null> = {
  loading: null,
  notUploaded: { icon: Smartphone, message: 'Not uploaded from the other device yet' },
  needsConnection: { icon: CloudOff, message: 'Needs connection' },
  failed: { icon: ImageOff, message: "Couldn't load this photo" },
};

/** Returns null while the photo is ready or loading. */
export function getPlaceholderMessage(status: PhotoSource['status']): string | null {
  return status === 'ready' ? null : (PLACEHOLDERS[status]?.message ?? null);
}

interface PhotoPlaceholderProps {
  status: PlaceholderStatus;
  /** `icon` has no text, `compact` suits a grid cell and `full` suits a viewer. */
  layout?: 'icon' | 'compact' | 'full';
}

/** Fills its parent in place of a photo that cannot be shown. */
export function PhotoPlaceholder({ status, layout = 'full' }: PhotoPlaceholderProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const placeholder = PLACEHOLDERS[status];
  const isFull = layout === 'full';
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, isFull && styles.full]}>
      {placeholder && <placeholder.icon size={isFull ? 40 : sizes.icon} color={colours.textSecondary} />}
      {placeholder && layout !== 'icon' && (
        <Text
          variant={isFull ? 'body' : 'caption'}
          tone="secondary"
          align="center"
          allowFontScaling={isFull}
          style={!isFull && styles.compactText}
        >
          {placeholder.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colours.surface,
  },
  full: { gap: spacing.md, padding: spacing.lg },
  compactText: { fontSize: 11, lineHeight: 13 },
}));
