import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type RefObject, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from './useRuntime';

/** Returns a ref for the text that takes the screen reader's focus each time its screen appears. */
export function useScreenFocusTarget(): RefObject<Text | null> {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { screenReader } = useServices();
  const targetRef = useRef<Text>(null);

  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing && targetRef.current) screenReader.moveFocus(targetRef.current);
      }),
    [navigation, screenReader],
  );

  return targetRef;
}
