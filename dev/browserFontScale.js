import { createContext, use, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const FIT_STEP = 0.5;
const MIN_FITTED_FONT_SIZE = 4;

/** The props that a nested `Text` inherits. */
const TextAttributesContext = createContext({ fontSize: DEFAULT_FONT_SIZE });

function getTextAttributes(props, inherited) {
  const style = StyleSheet.flatten(props.style) ?? {};
  return {
    fontSize: style.fontSize ?? inherited.fontSize,
    lineHeight: style.lineHeight ?? inherited.lineHeight,
    allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
  };
}

function getScaledStyle(attributes, fontScale) {
  const { fontSize, lineHeight, allowFontScaling = true, maxFontSizeMultiplier } = attributes;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/** Implements `adjustsFontSizeToFit` for one line. */
function shrinkToFit(element, fontSize) {
  for (let size = fontSize; size >= MIN_FITTED_FONT_SIZE; size -= FIT_STEP) {
    element.style.fontSize = `${size}px`;
    if (element.scrollWidth <= element.clientWidth) return;
  }
}

/** Wraps the render function of a `forwardRef` component that shows text. */
function scaleComponent(Component, fontScale) {
  const renderUnscaled = Component.render;

  Component.render = function ScaledComponent(props, ref) {
    const elementRef = useRef(null);
    const attributes = getTextAttributes(props, use(TextAttributesContext));
    const scaledStyle = getScaledStyle(attributes, fontScale);
    useImperativeHandle(ref, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (props.adjustsFontSizeToFit) shrinkToFit(elementRef.current, scaledStyle.fontSize);
    });

    return (
      <TextAttributesContext value={attributes}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, elementRef)}
      </TextAttributesContext>
    );
  };
}

/**
 * Makes the browser preview follow `fontScale` as a phone follows its text size setting, which
 * react-native-web does not implement. Call it once, before the first render.
 */
export function applyBrowserFontScale(fontScale) {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  // A resize replaces the dimensions. This listener runs before those of the app.
  Dimensions.addEventListener('change', reportFontScale);
}
