import type { Speech } from '@/services/speech';

import type { FakeFactory } from './types';

export const createFakeSpeech: FakeFactory<Speech> = () => ({});
