import type { PushGateway } from '@/services/pushGateway';

import type { FakeFactory } from './types';

export const createFakePushGateway: FakeFactory<PushGateway> = () => ({});
