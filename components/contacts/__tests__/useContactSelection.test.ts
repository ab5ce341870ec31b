import { act, renderHook } from '@testing-library/react-native';

import type { ContactFilter } from '@/services/api/generated';

import { useContactSelection } from '../useContactSelection';

const FILTER: ContactFilter = { tags: ['vip'] };

function renderFullSelection() {
  const hook = renderHook((filter: ContactFilter) => useContactSelection(filter, 120), {
    initialProps: FILTER,
  });
  act(() => hook.result.current.selectAll());
  return hook;
}

it('excludes a contact that is toggled after selecting all', () => {
  const { result } = renderFullSelection();

  act(() => result.current.toggleContact('contact-1'));

  expect(result.current).toMatchObject({
    count: 119,
    body: { filter: FILTER, excludedIds: ['contact-1'] },
  });
});

it('selects nobody once the filter changes', () => {
  const { result, rerender } = renderFullSelection();

  rerender({});

  expect(result.current).toMatchObject({ isActive: false, body: { ids: [] } });
});
