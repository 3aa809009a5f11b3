import { useMutation, useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useDevice } from '@/queries/device-context';
import { spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';

export function AlertPermissionBanner(): ReactElement | null {
  const { localAlerts, links } = useDevice();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => localAlerts.hasPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    async mutationFn() {
      if (!(await localAlerts.requestPermission())) await links.openSystemSettings();
    },
    onSettled: () => refetch(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  if (hasPermission !== false) return null;
  return (
    <Banner
      icon={BellOff}
      message="Notifications are off for Pritchel on this phone."
      action={{ label: 'Turn on', onPress: () => requestPermission() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
