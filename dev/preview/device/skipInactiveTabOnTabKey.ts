/** A phone detaches an inactive tab. In a browser, React Navigation only moves it behind the active one. */
const INACTIVE_TAB_SELECTOR = "[style*='z-index: -1'] > [aria-hidden='true']";

/**
 * Makes an inactive tab inert while the Tab key moves the focus. A permanent `inert` attribute would
 * repaint both tabs at every change of tab.
 */
export function skipInactiveTabOnTabKey(): void {
  addEventListener(
    'keydown',
    ({key}) => {
      if (key !== 'Tab') return;
      for (const tab of document.querySelectorAll<HTMLElement>(INACTIVE_TAB_SELECTOR)) {
        tab.inert = true;
        setTimeout(() => (tab.inert = false));
      }
    },
    {capture: true},
  );
}
