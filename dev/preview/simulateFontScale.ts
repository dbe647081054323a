import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
} from 'react-native';
import type { ReactNode, Ref } from 'react';
import type { TextProps, TextStyle } from 'react-native';

type RenderText = (props: TextProps, ref: Ref<HTMLElement | null>) => ReactNode;

function scaleTextStyle(props: TextProps, fontScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
    : 1;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** Keeps `element` at the largest size up to `fontSize` that fits its width. Returns the unsubscribe function. */
function observeFittedText(element: HTMLElement, fontSize: number): () => void {
  const fitText = (): void => {
    let fittedSize = fontSize;
    do {
      element.style.setProperty('font-size', `${fittedSize}px`);
      fittedSize -= 0.5;
    } while (element.scrollWidth > element.clientWidth && fittedSize > 0);
  };
  // scrollWidth is rounded, so less than a pixel of overflow can remain.
  element.style.setProperty('text-overflow', 'clip');
  const observer = new ResizeObserver(fitText);
  observer.observe(element.parentElement ?? element);
  return () => observer.disconnect();
}

/** Wraps the `render` function of a `forwardRef` text component. */
function addTextScaling(component: unknown): void {
  const { render } = component as { render: RenderText };
  const useScaledRender: RenderText = (props, forwardedRef) => {
    const { adjustsFontSizeToFit, children, style } = props;
    const scaledStyle = scaleTextStyle(props, useWindowDimensions().fontScale);
    const { fontSize } = scaledStyle;
    const elementRef = useRef<HTMLElement>(null);
    useImperativeHandle<HTMLElement | null, HTMLElement | null>(
      forwardedRef,
      () => elementRef.current,
      [],
    );
    useLayoutEffect(
      () =>
        adjustsFontSizeToFit && fontSize && elementRef.current
          ? observeFittedText(elementRef.current, fontSize)
          : undefined,
      [adjustsFontSizeToFit, fontSize, children],
    );
    return render({ ...props, style: [style, scaledStyle] }, elementRef);
  };
  Object.assign(component as object, { render: useScaledRender });
}

/**
 * Adds what react-native-web omits: `fontScale`, `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. Call it before the first
 * render. Returns the function that sets the simulated device's font scale.
 */
export function simulateFontScale(
  initialFontScale: number,
): (fontScale: number) => void {
  let currentFontScale = initialFontScale;
  const reportFontScale = (): void => {
    Object.assign(Dimensions.get('window'), { fontScale: currentFontScale });
  };
  reportFontScale();
  // Registered first, so that the app's listeners receive the new value.
  Dimensions.addEventListener('change', reportFontScale);
  addTextScaling(Text);
  addTextScaling(TextInput);

  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
