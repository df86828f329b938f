import { StackActions, type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useCurrentNodeId, useTaskStore } from '@/hooks/useTaskStore';
import { AccentProvider } from '@/theme';

import { SharedListPage } from './SharedListPage';

export function SharedListScreen({ route }: StaticScreenProps<{ listId: string }>): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const listId = useCurrentNodeId(route.params.listId);
  const list = useTaskStore(({ tree }) => (tree.isDeleted(listId) ? undefined : tree.getList(listId)));
  const shouldClose = isFocused && !list;

  useEffect(() => {
    if (shouldClose) navigation.dispatch(StackActions.popToTop());
  }, [navigation, shouldClose]);

  if (!list) return null;
  return (
    <AccentProvider color={list.color}>
      <SharedListPage list={list} />
    </AccentProvider>
  );
}
