import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAddress } from '@/domain/appointments/stops';
import type { Client } from '@/domain/records';
import { useLinks } from '@/shared/links';
import { useIsNarrowScreen } from '@/shared/planning';
import { createThemedStyles, radius, sizes, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

export function ContactButtons({ client }: { client: Client }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const links = useLinks();
  const buttons = [
    { label: 'Call', ButtonIcon: Phone, target: client.phone ?? '', openLink: links.openDialer },
    { label: 'Text', ButtonIcon: MessageSquareText, target: client.phone ?? '', openLink: links.openTextMessage },
    { label: 'Email', ButtonIcon: Mail, target: client.email ?? '', openLink: links.openEmail },
    { label: 'Directions', ButtonIcon: Navigation, target: formatAddress(client), openLink: links.openDirections },
  ];
  return (
    <View style={styles.row}>
      {buttons.map(({ label, ButtonIcon, target, openLink }) => (
        <Touchable
          key={label}
          isDisabled={target === ''}
          onPress={() => openLink(target)}
          style={[styles.button, isNarrow && styles.fittedButton, isLargeText && styles.wideButton]}
        >
          <ButtonIcon size={sizes.icon} color={colours.accent} />
          <Text variant="captionStrong" tone="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  fittedButton: { flexBasis: 'auto', minWidth: 60, paddingHorizontal: 6 },
  wideButton: { flexBasis: '40%' },
}));
