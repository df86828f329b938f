import { createStore } from 'zustand/vanilla';

import type { Prompt } from '../fakes/types';

interface PendingPrompt extends Prompt<string> {
  selectChoice(choice: string): void;
}

export const promptStore = createStore<{ prompts: PendingPrompt[] }>(() => ({ prompts: [] }));

export function showPrompt<Choice extends string>(prompt: Prompt<Choice>): Promise<Choice> {
  return new Promise((resolve) => {
    const pendingPrompt: PendingPrompt = {
      ...prompt,
      selectChoice(choice: Choice) {
        promptStore.setState(({ prompts }) => ({
          prompts: prompts.filter((other) => other !== pendingPrompt),
        }));
        resolve(choice);
      },
    };
    promptStore.setState(({ prompts }) => ({ prompts: [...prompts, pendingPrompt] }));
  });
}
