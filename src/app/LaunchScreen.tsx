import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';

/** Fills the moment between the system's launch screen and the first local read. */
export function LaunchScreen(): ReactElement {
  return <View style={useStyles().screen} />;
}

const useStyles = createThemedStyles(({ colours }) => ({ screen: { flex: 1, backgroundColor: colours.background } }));
