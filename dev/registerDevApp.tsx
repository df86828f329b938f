import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createApp } from '@/App';
import { getRuntime } from '@/runtime/createRuntime';
import { registerBackgroundTasks } from '@/runtime/registerBackgroundTasks';
import type { Services } from '@/services/types';

import { PromptOverlay } from './prompt/PromptOverlay';
import { seedDemoAccount } from './sampleData/seedDemoAccount';

/** Registers the app as the release entry does, with the fakes' dialog above it. */
export function registerDevApp(
  services: Services,
  rootProps: ViewProps & { dir?: 'ltr' | 'rtl' } = {},
): void {
  const App = createApp(services);

  function DevApp(): ReactElement {
    return (
      <View style={styles.root} {...rootProps}>
        <App />
        <PromptOverlay />
      </View>
    );
  }

  // The app itself reports a failed start-up.
  void getRuntime(services).then(seedDemoAccount, () => undefined);
  registerBackgroundTasks(services);
  registerRootComponent(DevApp);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
