import type { PushGateway } from '@/services/pushGateway';

import type { FakeFactory } from './types';

interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
}

export const createFakePushGateway: FakeFactory<FakePushGateway> = () => {
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    register(token) {
      registeredTokens.push(token);
      return Promise.resolve();
    },
  };
};
