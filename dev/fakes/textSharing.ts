import type { TextSharing } from '@/services/textSharing';

import type { FakeFactory } from './types';

interface FakeTextSharing extends TextSharing {
  copiedTexts: string[];
  sharedTexts: string[];
}

export const createFakeTextSharing: FakeFactory<FakeTextSharing> = ({ showPrompt }) => {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];

  return {
    copiedTexts,
    sharedTexts,
    copyText(text) {
      copiedTexts.push(text);
      return Promise.resolve();
    },
    async shareText(text) {
      sharedTexts.push(text);
      await showPrompt({ title: 'Share sheet', message: text, choices: ['Close share sheet'] });
    },
  };
};
