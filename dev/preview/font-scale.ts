import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const STORAGE_KEY = 'fontScale';

/** The object that `forwardRef` returns, which is what react-native-web's components are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

export function getFontScale(): number {
  return Number(sessionStorage.getItem(STORAGE_KEY) ?? 1);
}

/** Takes effect at the next page load. */
export function setFontScale(fontScale: number): void {
  sessionStorage.setItem(STORAGE_KEY, String(fontScale));
}

/** As on Android, `maxFontSizeMultiplier` limits the font size but not the line height. */
function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * Math.min(fontScale, props.maxFontSizeMultiplier || Infinity),
    lineHeight: lineHeight && lineHeight * fontScale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Adds Android's font size setting, which react-native-web lacks. The scaling is linear, as up to Android 13; later
 * versions enlarge big text less.
 */
export function simulateFontScale(): void {
  const fontScale = getFontScale();
  if (fontScale === 1) return;

  // A resize replaces both size objects. This listener is the first, so it changes them before any hook reads them.
  const applyToDimensions = (): void => {
    for (const name of ['window', 'screen'] as const) Object.assign(Dimensions.get(name), { fontScale });
  };
  applyToDimensions();
  Dimensions.addEventListener('change', applyToDimensions);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
