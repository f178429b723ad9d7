import {Dimensions} from 'react-native';

/** With `?fontScale=2` in the address, imitates the system's text size setting, which react-native-web lacks. */
export function applyFontScale(): void {
  const fontScale = Number(
    new URLSearchParams(location.search).get('fontScale') ?? 1,
  );
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
