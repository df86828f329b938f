import type { Services } from '@/services/types';

export function registerBackgroundTasks(_services: Services): void {}
