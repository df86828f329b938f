import { useEffect, useState } from 'react';

import type { Plan } from '@/domain/plans';
import { useServices } from '@/hooks/useRuntime';

interface PlansQuery {
  /** Null while loading, and empty if the store is unavailable. */
  plans: Plan[] | null;
  reloadPlans(): void;
}

/** Loads the store's plans, and loads them again when `isOffline` changes. */
export function usePlans(isOffline: boolean): PlansQuery {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void billing.getPlans().then((loadedPlans) => isCurrent && setPlans(loadedPlans));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOffline, reloadCount]);

  return {
    plans,
    reloadPlans() {
      setPlans(null);
      setReloadCount(reloadCount + 1);
    },
  };
}
