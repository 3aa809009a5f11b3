import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '@/shared/theme';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The keyboard shrinks a sheet instead of covering it, so this scrolls the focused input and its label into view. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
