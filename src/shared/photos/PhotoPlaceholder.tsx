import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoSource } from '@/domain/photos/photos';
import { createThemedStyles, sizes, spacing, useTheme } from '@/shared/theme';
import { Text, type Icon } from '@/shared/ui';

type PlaceholderStatus = Exclude<PhotoSource['status'], 'ready'>;

const ICON_SIZES = { icon: sizes.icon, cell: sizes.icon, pane: 28, full: 40 };

const PLACEHOLDERS: Record<PlaceholderStatus, { icon: Icon; message: string; hint: string } | null> = {
  loading: null,
  notUploaded: {
    icon: Smartphone,
    message: 'Still on your other device',
    hint: 'Open Pritchel on that one, with signal, and the photo will appear here.',
  },
  needsConnection: {
    icon: CloudOff,
    message: 'Needs connection',
    hint: "This photo isn't on this phone yet. It loads when you have signal.",
  },
  failed: { icon: ImageOff, message: "Couldn't load this photo", hint: 'Pritchel keeps trying while this is open.' },
};

/** Returns null while the photo is ready or loading. */
export function getPlaceholderMessage(status: PhotoSource['status']): string | null {
  return status === 'ready' ? null : (PLACEHOLDERS[status]?.message ?? null);
}

interface PhotoPlaceholderProps {
  status: PlaceholderStatus;
  /** `icon` has no text, `cell` suits a grid, `pane` suits half the screen and `full` suits a viewer. */
  layout?: 'icon' | 'cell' | 'pane' | 'full';
}

/** Fills its parent in place of a photo that cannot be shown. */
export function PhotoPlaceholder({ status, layout = 'full' }: PhotoPlaceholderProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const placeholder = PLACEHOLDERS[status];
  const isSmall = layout === 'icon' || layout === 'cell';
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, !isSmall && styles.large]}>
      {!placeholder && !isSmall && <ActivityIndicator aria-hidden color={colours.textSecondary} />}
      {placeholder && <placeholder.icon size={ICON_SIZES[layout]} color={colours.textSecondary} />}
      {placeholder && (layout === 'cell' || layout === 'pane') && (
        <Text
          variant="caption"
          tone="secondary"
          align="center"
          allowFontScaling={!isSmall}
          style={isSmall && styles.cellText}
        >
          {placeholder.message}
        </Text>
      )}
      {placeholder && layout === 'full' && (
        <>
          <Text variant="section" align="center">
            {placeholder.message}
          </Text>
          <Text variant="secondary" tone="secondary" align="center" style={styles.hint}>
            {placeholder.hint}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colours.surface,
  },
  large: { gap: spacing.sm, padding: spacing.lg },
  cellText: { fontSize: 11, lineHeight: 13 },
  hint: { maxWidth: 280 },
}));
