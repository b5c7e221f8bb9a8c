import { CONTROL_SELECTOR, findControl } from './controls';

const stepsByKey: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

function findScrollView(control: HTMLElement): HTMLElement | null {
  let element = control.parentElement;
  while (element && !getComputedStyle(element).overflow.includes('auto')) {
    element = element.parentElement;
  }
  return element;
}

/** Orders by position, because FlashList recycles its rows without reordering their elements. */
function listControls(container: Element): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(control => control.ariaDisabled !== 'true')
    .map(control => ({ control, box: control.getBoundingClientRect() }))
    .sort(
      ({ box: first }, { box: second }) =>
        first.y - second.y || first.x - second.x,
    )
    .map(({ control }) => control);
}

/** Returns whether `key` was handled. */
function handleArrowKey(
  control: HTMLElement,
  key: string,
  step: number,
): boolean {
  const isHorizontal = key === 'ArrowLeft' || key === 'ArrowRight';
  if (isHorizontal && control.ariaExpanded !== null) {
    if (control.ariaExpanded !== String(key === 'ArrowRight')) {
      control.click();
    }
    return true;
  }

  const radioGroup = control.closest('[role=radiogroup]');
  const container = radioGroup ?? findScrollView(control);
  const controls = container ? listControls(container) : [];
  const nextControl = controls[controls.indexOf(control) + step];
  nextControl?.focus({ preventScroll: true });
  nextControl?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  if (radioGroup) {
    nextControl?.click();
  }
  return nextControl !== undefined;
}

/** Chromium does this for Shift+F10 except on macOS, whose keyboards have no menu key either. */
function openContextMenu(control: HTMLElement): void {
  const { left, bottom } = control.getBoundingClientRect();
  control.dispatchEvent(
    new MouseEvent('contextmenu', {
      bubbles: true,
      clientX: left,
      clientY: bottom,
    }),
  );
}

function handleKeyDown(event: KeyboardEvent): void {
  const control = findControl(event.target);
  if (!control || event.ctrlKey || event.metaKey || event.altKey) {
    return;
  }
  const step = stepsByKey[event.key];
  if (step && handleArrowKey(control, event.key, step)) {
    event.preventDefault();
  } else if (event.key === ' ' && control.role !== 'button') {
    event.preventDefault();
    control.click();
  } else if (event.key === 'F10' && event.shiftKey) {
    event.preventDefault();
    openContextMenu(control);
  }
}

/**
 * Adds the keys that react-native-web leaves out: Space on every control, and the
 * arrows within a list, a menu or a radio group and on an expandable row.
 */
export function startKeyboardNavigation(): void {
  addEventListener('keydown', handleKeyDown);
}
