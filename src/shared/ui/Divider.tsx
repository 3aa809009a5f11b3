import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colours }) => ({ divider: { height: 1, backgroundColor: colours.divider } }));
