import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WriteFailureBanner } from '@/components/WriteFailureBanner';
import type { LevelParams } from '@/hooks/useLevelNavigation';
import { useSnackbarAnchor } from '@/hooks/useSnackbar';
import { useContainingList, useCurrentNodeId } from '@/hooks/useTaskStore';
import { AccentProvider, createStyles } from '@/theme';

import { LevelHeader } from './LevelHeader';
import { LevelTaskList } from './LevelTaskList';
import { LevelTopBar } from './LevelTopBar';
import { QuickAdd } from './QuickAdd';
import { useLevelRouteSync } from './useLevelRouteSync';

/** The children of one list or task. */
export function LevelScreen({ route }: StaticScreenProps<LevelParams>): ReactElement {
  const { highlightedId } = route.params;
  const nodeId = useCurrentNodeId(route.params.nodeId);
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useContainingList(nodeId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isQuickAddFocused, setIsQuickAddFocused] = useState(false);
  // The keyboard can also belong to a sheet, or to Search while it closes.
  const isTyping = isKeyboardVisible && isQuickAddFocused;
  const scrollOffset = useSharedValue(0);
  const [addedTaskId, setAddedTaskId] = useState<string>();
  const { onAnchorLayout } = useSnackbarAnchor();
  useLevelRouteSync(nodeId, highlightedId);

  function handleAdded(taskId: string | undefined): void {
    if (highlightedId) navigation.dispatch(CommonActions.setParams({ highlightedId: undefined }));
    setAddedTaskId(taskId);
  }

  return (
    <AccentProvider color={list?.color ?? null}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
        <LevelTopBar nodeId={nodeId} scrollOffset={scrollOffset} isHeaderHidden={isTyping} />
        <LevelTaskList
          nodeId={nodeId}
          header={!isTyping && <LevelHeader nodeId={nodeId} />}
          highlightedId={highlightedId}
          scrollTargetId={highlightedId ?? addedTaskId}
          scrollOffset={scrollOffset}
        />
        <View onLayout={onAnchorLayout} style={{ paddingBottom: insets.bottom }}>
          <WriteFailureBanner />
          <QuickAdd nodeId={nodeId} onAdded={handleAdded} onFocusChange={setIsQuickAddFocused} />
        </View>
      </KeyboardAvoidingView>
    </AccentProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
