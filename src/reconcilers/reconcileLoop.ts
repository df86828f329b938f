const DEBOUNCE_MS = 300;

export interface Reconciler {
  /** Makes one device capability match the stores. */
  reconcile(): Promise<void>;
  /** Called at the first of consecutive failures. The next run retries. */
  onFailure(): void;
}

export interface ReconcileLoop {
  /** Runs the reconcilers after a delay. Further requests join that run and do not postpone it. */
  scheduleRun(): void;
  cancelScheduledRun(): void;
  /** Runs the reconcilers after the run in progress. Never rejects. */
  runNow(): Promise<void>;
}

export function createReconcileLoop(reconcilers: Reconciler[]): ReconcileLoop {
  const failingReconcilers = new Set<Reconciler>();
  let lastRun = Promise.resolve();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function runReconcilers(): Promise<void> {
    for (const reconciler of reconcilers) {
      try {
        await reconciler.reconcile();
        failingReconcilers.delete(reconciler);
      } catch {
        if (!failingReconcilers.has(reconciler)) reconciler.onFailure();
        failingReconcilers.add(reconciler);
      }
    }
  }

  function cancelScheduledRun(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function runNow(): Promise<void> {
    cancelScheduledRun();
    lastRun = lastRun.then(runReconcilers);
    return lastRun;
  }

  return {
    runNow,
    cancelScheduledRun,
    scheduleRun() {
      timeout ??= setTimeout(runNow, DEBOUNCE_MS);
    },
  };
}
