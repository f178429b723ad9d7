import type {ReactNode} from 'react';
import {Dimensions, Text, TextInput} from 'react-native';
import type {TextProps} from 'react-native';

/** The shape of a `forwardRef` component, which both are in react-native-web. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleComponent(component: TextComponent, fontScale: number): void {
  const {render} = component;
  component.render = (props, ref) => {
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale || Infinity);
    const style = {textSizeAdjust: `${scale * 100}%`} as TextProps['style'];
    return render({...props, style: [props.style, style]}, ref);
  };
}

/**
 * With `?fontScale=2` in the address, imitates the system's text size setting.
 * react-native-web has no such setting and ignores the props that limit it, so this patches its text components.
 */
export function applyFontScale(): void {
  const fontScale = Number(
    new URLSearchParams(location.search).get('fontScale') ?? 1,
  );
  if (fontScale === 1) {
    return;
  }
  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as TextComponent, fontScale);
  }
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
