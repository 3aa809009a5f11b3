import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { Header, Screen, Text } from '@/shared/ui';

interface AuthLayoutProps {
  title: string;
  message: string;
  canGoBack?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of each step that follows Sign-in. */
export function AuthLayout({ title, message, canGoBack = true, footer, children }: AuthLayoutProps): ReactElement {
  return (
    <Screen header={canGoBack && <Header />} footer={footer} contentStyle={!canGoBack && styles.headerSpace}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSpace: { paddingTop: 56 },
  introduction: { gap: spacing.sm, marginBottom: spacing.xl },
});
