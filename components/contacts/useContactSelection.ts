import { useState } from 'react';

import type { ContactFilter, ContactSelection } from '@/services/api/generated';
import { toggleItem } from '@/utils/arrays';

interface SelectionState {
  filter: ContactFilter;
  includesAllMatches: boolean;
  /** The excluded ids while `includesAllMatches`, and the included ids otherwise. */
  toggledIds: string[];
}

export interface SelectionControl {
  isActive: boolean;
  count: number;
  /** The request body that names the selected contacts, on loaded pages or not. */
  body: ContactSelection;
  isSelected: (contactId: string) => boolean;
  toggleContact: (contactId: string) => void;
  selectAll: () => void;
  selectNone: () => void;
  stopSelecting: () => void;
}

/** Selects among the `matchCount` contacts of `filter`. A different `filter` ends the selection. */
export function useContactSelection(filter: ContactFilter, matchCount = 0): SelectionControl {
  const [state, setState] = useState<SelectionState | null>(null);
  const emptyState: SelectionState = { filter, includesAllMatches: false, toggledIds: [] };
  const isActive = state?.filter === filter;
  const { includesAllMatches, toggledIds } = isActive ? state : emptyState;

  return {
    isActive,
    count: includesAllMatches ? Math.max(matchCount - toggledIds.length, 0) : toggledIds.length,
    body: includesAllMatches ? { filter, excludedIds: toggledIds } : { ids: toggledIds },
    isSelected: (contactId) => toggledIds.includes(contactId) !== includesAllMatches,
    toggleContact: (contactId) =>
      setState({ filter, includesAllMatches, toggledIds: toggleItem(toggledIds, contactId) }),
    selectAll: () => setState({ ...emptyState, includesAllMatches: true }),
    selectNone: () => setState(emptyState),
    stopSelecting: () => setState(null),
  };
}
