import { TextInput } from 'react-native';

/**
 * The dropdown's Modal takes no label, which a phone does not need, and the browser build of the
 * rich-text input drops its accessibilityLabel. Each gets the name of its labelled group.
 */
function labelLibraryElements(): void {
  const selector = ':is([role="dialog"], [contenteditable]):not([aria-label])';
  for (const element of document.querySelectorAll(selector)) {
    const group = element.closest('[role="group"]') ?? element.querySelector('[role="group"]');
    if (group) element.ariaLabel = group.ariaLabel;
  }
  // That input also loses its role when it renders again.
  for (const input of document.querySelectorAll('[contenteditable]:not([role])'))
    input.role = 'textbox';
}

export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // It also looks up its own node. findNodeHandle throws here, and this method is its fallback.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement): HTMLElement {
        return this;
      },
    });
  }

  // NetInfo listens only to navigator.connection, on which the headless shell fires no event.
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }

  // Focusing an input in a sheet that is still sliding in would scroll the sheet's container.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { preventScroll: true, ...options });
  };

  // So would scrolling an element into view. On a phone, a clipped view never scrolls.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof Element && target.querySelector('[role="dialog"]'))
        target.scrollTop = 0;
    },
    { capture: true },
  );

  new MutationObserver(labelLibraryElements).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['role'],
  });

  // A phone draws no focus ring: fields show focus with their own border.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
