import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { LevelParams } from '@/hooks/useLevelNavigation';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  Level: LevelParams;
  Search: undefined;
  Calendar: undefined;
  UpNext: undefined;
  SharedList: { listId: string };
  Settings: undefined;
  Account: undefined;
  RecentlyDeleted: undefined;
  ImportExport: undefined;
};

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` everywhere.
  interface RootNavigator extends RootStack {}
}

export const Stack = createNativeStackNavigator<RootStackParamList>();
type RootStack = typeof Stack;
