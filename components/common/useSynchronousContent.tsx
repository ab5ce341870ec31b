import { type ReactNode, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { ObservableValue } from '@/utils/ObservableValue';

/**
 * Returns an element that renders `content` inside a sheet's portal without delay. The portal
 * forwards its children in a passive effect, so a controlled input in it loses keystrokes.
 */
export function useSynchronousContent(content: ReactNode): ReactNode {
  const [store] = useState(() => new ObservableValue(content));
  useLayoutEffect(() => store.setValue(content), [store, content]);
  return <StoredContent store={store} />;
}

function StoredContent({ store }: { store: ObservableValue<ReactNode> }): ReactNode {
  return useSyncExternalStore(store.addListener, store.getValue);
}
