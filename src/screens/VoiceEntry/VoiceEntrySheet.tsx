import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import type { CloseSheet } from '@/components/sheet/SheetContext';
import { useGuardedClose } from '@/components/sheet/useConfirm';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { SpeechErrorNotice } from './SpeechErrorNotice';
import { TranscriptForm } from './TranscriptForm';
import { useDictation } from './useDictation';
import { useSpeechLanguage } from './useSpeechLanguage';

interface VoiceEntrySheetProps {
  levelTitle: string;
  /** Receives the confirmed title. */
  onClose: CloseSheet<string>;
}

export function VoiceEntrySheet({ levelTitle, onClose }: VoiceEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { languageName, isDeviceDefault, pickLanguage } = useSpeechLanguage();
  const { store, startListening } = useDictation();
  const { stopListening } = store.getState();
  const isStopped = useStore(store, (state) => state.status === 'stopped');
  const hasTypedText = useStore(store, (state) => state.hasTypedText);
  const usesFallbackLocale = useStore(store, (state) => state.usesFallbackLocale && !state.error);
  // With text on screen, the form shows the error beside it.
  const blockingError = useStore(store, (state) => (state.text || state.hasTypedText ? null : state.error));
  const requestClose = useGuardedClose(hasTypedText, onClose);

  function handleListen(): void {
    Keyboard.dismiss();
    startListening();
  }

  async function handleLanguagePress(): Promise<void> {
    stopListening();
    if (!(await pickLanguage())) return;
    // What was recognized in the wrong language is of no use.
    if (!hasTypedText) store.setState({ text: '' });
    startListening();
  }

  function handleConfirm(title: string): void {
    stopListening();
    onClose(title);
  }

  async function handleDismiss(): Promise<void> {
    stopListening();
    await requestClose();
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {isStopped ? t('voice.title') : t('voice.listening')}
      </Text>
      <Button
        label={languageName}
        accessibilityLabel={t('voice.currentLanguage', { language: languageName })}
        variant="tonal"
        trailingIcon="chevron-down"
        isCompact
        onPress={handleLanguagePress}
        style={styles.language}
      />
    </View>
  );

  return (
    <Sheet title={t('voice.title')} header={header} onDismiss={handleDismiss}>
      {usesFallbackLocale && !isDeviceDefault && (
        <Banner icon="language-outline" message={t('voice.languageFallback', { language: languageName })} />
      )}
      {blockingError ? (
        <SpeechErrorNotice error={blockingError} onRetry={handleListen} />
      ) : (
        <TranscriptForm
          store={store}
          levelTitle={levelTitle}
          onListen={handleListen}
          onConfirm={handleConfirm}
        />
      )}
      <Button label={t('common.cancel')} variant="text" onPress={handleDismiss} style={styles.cancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  language: { flexShrink: 1 },
  cancel: { marginTop: -spacing.md },
});
