import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { type GestureResponderEvent, type HostInstance, Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';

import { FocusReturnContext } from './FocusReturnContext';
import {
  HasOpenSheetContext,
  type OpenSheet,
  OpenSheetContext,
  SheetPresentationContext,
} from './SheetContext';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isVisible: boolean;
  focusReturnTarget: HostInstance | undefined;
}

/**
 * Stacks sheets above `children`. No sheet opens a native modal, because iOS hangs when a second one
 * is presented beside the first.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { screenReader } = useServices();
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);
  const lastPressedControl = useRef<HostInstance>(undefined);

  const setFocusReturnTarget = useCallback((event: GestureResponderEvent | undefined) => {
    lastPressedControl.current = event?.currentTarget;
  }, []);

  const openSheet = useCallback<OpenSheet>((renderSheet) => {
    const id = nextId.current++;
    const focusReturnTarget = lastPressedControl.current;
    Keyboard.dismiss();

    return new Promise((resolve) => {
      const element = renderSheet((result) => {
        Keyboard.dismiss();
        setSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isVisible: false } : sheet)),
        );
        resolve(result);
      });
      setSheets((current) => [...current, { id, element, isVisible: true, focusReturnTarget }]);
    });
  }, []);

  const topmostSheet = sheets.filter((sheet) => sheet.isVisible).at(-1);

  function removeSheet({ id, focusReturnTarget }: SheetEntry): void {
    setSheets((current) => current.filter((sheet) => sheet.id !== id));
    const hasNewerSheet = topmostSheet !== undefined && topmostSheet.id > id;
    if (focusReturnTarget && !hasNewerSheet) screenReader.moveFocus(focusReturnTarget);
  }

  return (
    <OpenSheetContext value={openSheet}>
      <FocusReturnContext value={setFocusReturnTarget}>
        <View aria-hidden={topmostSheet !== undefined} collapsable={false} style={styles.content}>
          <HasOpenSheetContext value={topmostSheet !== undefined}>{children}</HasOpenSheetContext>
        </View>
        {sheets.map((sheet) => (
          <SheetPresentationContext
            key={sheet.id}
            value={{
              isVisible: sheet.isVisible,
              isTopmost: sheet === topmostSheet,
              onHidden: () => removeSheet(sheet),
            }}
          >
            {sheet.element}
          </SheetPresentationContext>
        ))}
      </FocusReturnContext>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
