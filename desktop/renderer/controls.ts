/** Matches what react-native-web renders for a `Touchable`. */
export const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=switch], [role=checkbox], [role=link]';

/** Returns the control that contains the target of an event. */
export function findControl(target: EventTarget | null): HTMLElement | null {
  return target instanceof Element ? target.closest(CONTROL_SELECTOR) : null;
}
