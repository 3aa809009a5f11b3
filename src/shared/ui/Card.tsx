import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneColours, radius, useTheme, type Tone } from '@/shared/theme';
import { IsOnCardContext } from './control-surface';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  onPress?(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'neutral', onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colours } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: getToneColours(colours, tone).background }, style];
  return (
    <IsOnCardContext value>
      {onPress ? (
        <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
      ) : (
        <View {...viewProps} role={viewProps['aria-label'] ? 'group' : undefined} style={cardStyle} />
      )}
    </IsOnCardContext>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: radius.card } });
