import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { type Option, useOptionPicker } from '@/components/sheet/useOptionPicker';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TreeNode } from '@/domain/tree/types';
import { useRuntime } from '@/hooks/useRuntime';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';
import { useTheme } from '@/theme';

import { useLevelActions } from './useLevelActions';
import { useExport } from '../ImportExport/useExport';

type MenuOption = Option<() => unknown>;

function hasCheckedTask(node: TreeNode): boolean {
  return node.openDescendantCount < node.descendantCount || (node.kind === 'task' && node.task.done);
}

export function LevelMenuButton({ nodeId }: { nodeId: string }): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { taskStore, settingsStore } = useRuntime();
  const { duplicateNode, uncheckSubtree, shareAsText } = useLevelActions();
  const { exportList } = useExport();
  const pickOption = useOptionPicker();

  function getOptions(node: TreeNode, listId: string): MenuOption[] {
    const { deviceSettings, updateDeviceSettings } = settingsStore.getState();
    const { hideCompleted } = deviceSettings;
    const options: (MenuOption | false)[] = [
      {
        icon: 'copy-outline',
        label: t('levelMenu.duplicate'),
        detail: t('levelMenu.duplicateDetail'),
        value: () => duplicateNode(node),
      },
      hasCheckedTask(node) && {
        icon: 'refresh-outline',
        label: t('levelMenu.uncheckAll'),
        value: () => uncheckSubtree(nodeId),
      },
      {
        icon: hideCompleted ? 'eye-outline' : 'eye-off-outline',
        label: t(hideCompleted ? 'levelMenu.showCompleted' : 'levelMenu.hideCompleted'),
        value: () => updateDeviceSettings({ hideCompleted: !hideCompleted }),
      },
      { icon: 'chatbubble-outline', label: t('levelMenu.shareAsText'), value: () => shareAsText(nodeId) },
      { icon: 'share-outline', label: t('levelMenu.exportList'), value: () => exportList(listId) },
    ];
    return options.filter((option) => option !== false);
  }

  async function openMenu(): Promise<void> {
    const { tree } = taskStore.getState();
    const node = tree.getNode(nodeId);
    const listId = tree.getListId(nodeId);
    if (!node || !listId) return;
    const title = isolateText(shortenTitle(getNodeTitle(node)));
    const runAction = await pickOption({ title, options: getOptions(node, listId) });
    runAction?.();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('levelMenu.open')}
      color={accent.onTint}
      onPress={openMenu}
    />
  );
}
