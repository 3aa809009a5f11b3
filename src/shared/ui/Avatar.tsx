import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitials } from '@/shared/format';
import { createThemedStyles, getClientColour, radius } from '@/shared/theme';
import { Text } from './Text';

const DIAMETERS = { small: 32, medium: 44, large: 56 };
const TEXT_VARIANTS = { small: 'captionStrong', medium: 'bodyStrong', large: 'heading' } as const;

interface AvatarProps {
  name: string;
  /** Chooses the colour. A horse takes its owner's. */
  clientId: string;
  /** A client shows two initials and a horse shows one. */
  kind?: 'client' | 'horse';
  size?: keyof typeof DIAMETERS;
}

export function Avatar({ name, clientId, kind = 'client', size = 'medium' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: getClientColour(clientId) }]}
    >
      <Text variant={TEXT_VARIANTS[size]} weight="semibold" allowFontScaling={false} style={styles.initials}>
        {getInitials(name, kind === 'horse' ? 1 : 2)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  initials: { color: colours.onClientColour },
}));
