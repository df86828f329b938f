import { useEffect, useState } from 'react';

import { durations } from '@/theme';

interface RenderedIds {
  renderedIds: readonly string[];
  exitingIds: ReadonlySet<string>;
}

const NO_IDS: ReadonlySet<string> = new Set();
// Removing more rows than this at once replaces the content, which needs no transition.
const MAX_EXITING_COUNT = 20;

function keepExitingIds(previousIds: readonly string[], ids: readonly string[]): RenderedIds {
  const currentIds = new Set(ids);
  const exitingIds = new Set(previousIds.filter((id) => !currentIds.has(id)));
  if (exitingIds.size === 0 || exitingIds.size > MAX_EXITING_COUNT)
    return { renderedIds: ids, exitingIds: NO_IDS };

  const renderedIds = [...ids];
  for (const id of exitingIds) renderedIds.splice(previousIds.indexOf(id), 0, id);
  return { renderedIds, exitingIds };
}

/** Keeps each id that leaves `ids` at its index while its row collapses. `ids` must be a stable reference. */
export function useExitingIds(ids: readonly string[]): RenderedIds {
  const [state, setState] = useState({ ids, renderedIds: ids, exitingIds: NO_IDS });
  if (state.ids !== ids) setState({ ids, ...keepExitingIds(state.renderedIds, ids) });

  useEffect(() => {
    if (state.exitingIds.size === 0) return;
    const timeout = setTimeout(
      () => setState({ ids: state.ids, renderedIds: state.ids, exitingIds: NO_IDS }),
      durations.long,
    );
    return () => clearTimeout(timeout);
  }, [state]);

  return state;
}
