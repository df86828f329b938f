export interface Prompt<Choice extends string> {
  title: string;
  message?: string;
  choices: readonly Choice[];
}

export interface FakeEnvironment {
  /** Asks the developer to pick an outcome, in place of a system dialog. */
  showPrompt<const Choice extends string>(prompt: Prompt<Choice>): Promise<Choice>;
  /** State that the operating system would keep. In the browser it survives a reload. */
  systemStorage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
}

export type FakeFactory<Fake> = (environment: FakeEnvironment) => Fake;
