import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

/** Closes the sheet and resolves its `openSheet` call with `result`. */
export type CloseSheet<Result = void> = (result?: Result) => void;

/** Shows the `Sheet` that `renderSheet` returns. Resolves with undefined when the user dismisses it. */
export type OpenSheet = <Result = void>(
  renderSheet: (close: CloseSheet<Result>) => ReactElement,
) => Promise<Result | undefined>;

interface SheetPresentation {
  isVisible: boolean;
  isTopmost: boolean;
  onHidden: () => void;
}

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const HasOpenSheetContext = createContext(false);
export const SheetPresentationContext = createContext<SheetPresentation | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext, 'OpenSheetContext');
}
