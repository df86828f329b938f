import type { CoreStores } from './coreStores';

const RELOAD_STATE_KEY = 'appReload';

interface AppReload {
  isRtl: boolean;
  /** The navigation stack to return to. */
  routes: { name: string; params?: object }[];
}

interface StoredReload extends AppReload {
  drafts: [nodeId: string, text: string][];
}

/** Stores all pending writes and the quick add drafts, then reloads. If a write fails, it rejects without reloading. */
export async function startAppReload(
  { services, writer, draftsByNodeId }: CoreStores,
  reload: AppReload,
): Promise<void> {
  const storedReload: StoredReload = { ...reload, drafts: [...draftsByNodeId] };
  writer.enqueue({ pairs: [[RELOAD_STATE_KEY, JSON.stringify(storedReload)]] });
  await writer.flush();
  await services.layoutDirection.reloadWithDirection(reload.isRtl);
}

/** Restores the drafts and returns the reload that caused this launch, or null after an ordinary launch. */
export async function finishAppReload({
  services,
  writer,
  draftsByNodeId,
}: CoreStores): Promise<AppReload | null> {
  const json = await services.keyValueStorage.getItem(RELOAD_STATE_KEY);
  if (json === null) return null;

  writer.enqueue({ removedKeys: [RELOAD_STATE_KEY] });
  const { drafts, ...reload } = JSON.parse(json) as StoredReload;
  for (const [nodeId, text] of drafts) draftsByNodeId.set(nodeId, text);
  return reload;
}
