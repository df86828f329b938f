import type { Files } from '@/services/files';

import type { FakeFactory } from './types';

export const createFakeFiles: FakeFactory<Files> = () => ({});
