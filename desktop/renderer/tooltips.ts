import { SHORTCUTS } from '../../src/shortcuts/shortcutTable';
import { space } from '../../src/theme/tokens';
import { clampNumber } from '../../src/utils/clampNumber';
import { findControl } from './controls';
import './tooltips.css';

const SHOW_DELAY_MS = 500;

function findTruncatedText(control: HTMLElement): string | undefined {
  return [...control.querySelectorAll('*')].find(
    element =>
      element.scrollWidth > element.clientWidth &&
      getComputedStyle(element).textOverflow === 'ellipsis',
  )?.textContent;
}

/** Returns what `control` does not show: the name of an icon, a shortcut, or the rest of its text. */
function getTooltipText(control: HTMLElement): string | undefined {
  const name = control.ariaLabel ?? control.textContent;
  const shortcut = SHORTCUTS.find(({ title }) => title === control.ariaLabel);
  if (shortcut) {
    const [command, shift] = navigator.userAgent.includes('Mac')
      ? ['⌘', '⇧']
      : ['Ctrl+', 'Shift+'];
    return `${name} (${command}${shortcut.hasShift ? shift : ''}${shortcut.key.toUpperCase()})`;
  }
  return control.textContent === '' ? name : findTruncatedText(control);
}

function showTooltip(tooltip: HTMLElement, control: HTMLElement): void {
  const text = getTooltipText(control);
  if (!text || !control.checkVisibility()) {
    return;
  }
  tooltip.textContent = text;
  document.body.append(tooltip);

  const { left, width, top, bottom } = control.getBoundingClientRect();
  const { offsetWidth, offsetHeight } = tooltip;
  const hasRoomBelow = bottom + offsetHeight + space.sm < innerHeight;
  tooltip.style.top = `${hasRoomBelow ? bottom + space.xs : top - offsetHeight - space.xs}px`;
  tooltip.style.left = `${clampNumber(
    left + (width - offsetWidth) / 2,
    space.sm,
    innerWidth - offsetWidth - space.sm,
  )}px`;
}

/** Shows a tooltip for the control that has the pointer or the keyboard focus. */
export function startTooltips(): void {
  const tooltip = Object.assign(document.createElement('div'), {
    className: 'tooltip',
    role: 'tooltip',
  });
  let activeControl: HTMLElement | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hideTooltip(): void {
    clearTimeout(timer);
    tooltip.remove();
  }

  function setActiveControl(control: HTMLElement | null): void {
    if (control === activeControl) {
      return;
    }
    activeControl = control;
    hideTooltip();
    if (control) {
      timer = setTimeout(() => showTooltip(tooltip, control), SHOW_DELAY_MS);
    }
  }

  addEventListener('pointerover', ({ target }) =>
    setActiveControl(findControl(target)),
  );
  // No `pointerover` follows when the pointer enters a page or leaves the window.
  addEventListener('pointerout', ({ relatedTarget }) =>
    setActiveControl(findControl(relatedTarget)),
  );
  addEventListener('focusin', () =>
    setActiveControl(findControl(document.querySelector(':focus-visible'))),
  );
  addEventListener('focusout', () => setActiveControl(null));
  for (const eventType of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(eventType, hideTooltip, { capture: true, passive: true });
  }
}
