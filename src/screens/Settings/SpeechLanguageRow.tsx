import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';

import { useSpeechLanguage } from '../VoiceEntry/useSpeechLanguage';

export function SpeechLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { languageName, pickLanguage } = useSpeechLanguage();
  return (
    <ActionRow
      icon="mic-outline"
      label={t('voice.language')}
      value={languageName}
      hasChevron
      onPress={pickLanguage}
    />
  );
}
