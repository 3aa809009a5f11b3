import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { createStore, useStore } from 'zustand';

/** The attributes that decide a text's drawn size. A nested Text inherits each one that it does not set. */
interface SizeAttributes {
  fontSize: number;
  lineHeight?: number;
  allowFontScaling: boolean;
  /** A value under 1 means no maximum. */
  maxFontSizeMultiplier: number;
}

/** react-native-web's Text and TextInput are `forwardRef` components. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

const InheritedAttributesContext = createContext<SizeAttributes>({
  fontSize: 14,
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
});

export const fontScaleStore = createStore(() => 1);

/** Sets the emulated system text size, where 1 is the default. */
export function setFontScale(fontScale: number): void {
  fontScaleStore.setState(fontScale);
  // Makes Dimensions notify its listeners, as it does on a phone when the setting changes.
  visualViewport!.dispatchEvent(new Event('resize'));
}

function getMultiplier({ allowFontScaling, maxFontSizeMultiplier }: SizeAttributes, fontScale: number): number {
  if (!allowFontScaling) return 1;
  return maxFontSizeMultiplier >= 1 ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

function scaleComponentText(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const inherited = useContext(InheritedAttributesContext);
    const style = StyleSheet.flatten(props.style);
    const attributes = {
      fontSize: style?.fontSize ?? inherited.fontSize,
      lineHeight: style?.lineHeight ?? inherited.lineHeight,
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
    };
    const fontScale = useStore(fontScaleStore);
    const multiplier = getMultiplier(attributes, fontScale);
    const scaledStyle = fontScale !== 1 && {
      fontSize: attributes.fontSize * multiplier,
      lineHeight: attributes.lineHeight && attributes.lineHeight * multiplier,
    };
    return (
      <InheritedAttributesContext value={attributes}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedAttributesContext>
    );
  };
}

/**
 * Adds the system text size, which react-native-web lacks: it reports a `fontScale` of 1 and ignores the scaling props.
 * Call it before the first render, so that its Dimensions listener runs before the app's.
 */
export function installFontScaling(): void {
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScaleStore.getState()));
  for (const component of [Text, TextInput]) scaleComponentText(component as unknown as ForwardRefComponent);
}
