import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { shortenTitle } from '@/i18n/shortenTitle';
import { getTitleErrorMessage } from '@/i18n/taskText';
import type { DictationStore } from '@/store/dictationStore';
import { sizes, spacing } from '@/theme';

import { SPEECH_ERROR_ICONS } from './SpeechErrorNotice';
import { Waveform } from './Waveform';

interface TranscriptFormProps {
  store: DictationStore;
  levelTitle: string;
  onListen: () => void;
  onConfirm: (title: string) => void;
}

/** The live transcript. Focusing it stops the microphone, so speech never overwrites a correction. */
export function TranscriptForm({
  store,
  levelTitle,
  onListen,
  onConfirm,
}: TranscriptFormProps): ReactElement {
  const { t } = useTranslation();
  const text = useStore(store, (state) => state.text);
  const error = useStore(store, (state) => state.error);
  const isStopped = useStore(store, (state) => state.status === 'stopped');
  const { editText, stopListening } = store.getState();
  const titleError = getTitleErrorMessage(text);

  return (
    <>
      <TextInput
        label={t('voice.transcript')}
        placeholder={isStopped ? t('voice.typePlaceholder') : t('voice.speakPlaceholder')}
        variant="titleMedium"
        value={text}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onFocus={stopListening}
        onChangeText={editText}
        style={styles.transcript}
      />
      {text !== '' && titleError !== null && <FieldError message={titleError} />}
      {error && <Banner icon={SPEECH_ERROR_ICONS[error]} message={t(`voice.errors.${error}.message`)} />}
      {isStopped ? (
        <View style={styles.stoppedControls}>
          {text !== '' && (
            <Text variant="detail" isSecondary style={styles.hint}>
              {t('voice.correctHint')}
            </Text>
          )}
          <Button
            label={text === '' ? t('voice.speak') : t('voice.speakMore')}
            icon="mic-outline"
            variant="tonal"
            isCompact
            onPress={onListen}
          />
        </View>
      ) : (
        <PressableScale aria-label={t('voice.stop')} onPress={stopListening}>
          <Waveform store={store} />
        </PressableScale>
      )}
      <Button
        label={t('voice.addTo', { title: shortenTitle(levelTitle) })}
        isDisabled={titleError !== null}
        onPress={() => onConfirm(text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 2 * sizes.row, textAlignVertical: 'top' },
  stoppedControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.fab,
  },
  hint: { flexGrow: 1, flexBasis: '50%' },
});
