import { type ReactNode, useLayoutEffect, useState, useSyncExternalStore } from 'react';

class ContentStore {
  private readonly listeners = new Set<() => void>();

  constructor(private content: ReactNode) {}

  getContent = (): ReactNode => this.content;

  addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setContent(content: ReactNode): void {
    this.content = content;
    this.listeners.forEach((listener) => listener());
  }
}

/**
 * Returns an element that renders `content` inside a sheet's portal without delay. The portal
 * forwards its children in a passive effect, so a controlled input in it loses keystrokes.
 */
export function useSynchronousContent(content: ReactNode): ReactNode {
  const [store] = useState(() => new ContentStore(content));
  useLayoutEffect(() => store.setContent(content), [store, content]);
  return <StoredContent store={store} />;
}

function StoredContent({ store }: { store: ContentStore }): ReactNode {
  return useSyncExternalStore(store.addListener, store.getContent);
}
