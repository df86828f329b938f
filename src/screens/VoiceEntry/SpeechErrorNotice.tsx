import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useRuntime';
import type { SpeechError } from '@/services/speech';

export const SPEECH_ERROR_ICONS: Record<SpeechError, IconName> = {
  denied: 'mic-off-outline',
  no_speech: 'ear-outline',
  network: 'cloud-offline-outline',
  unavailable: 'mic-off-outline',
  language: 'language-outline',
  failed: 'alert-circle-outline',
};

interface SpeechErrorNoticeProps {
  error: SpeechError;
  onRetry: () => void;
}

/** Says why nothing was recognized, and offers the next action. */
export function SpeechErrorNotice({ error, onRetry }: SpeechErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const title = t(`voice.errors.${error}.title`);
  useAnnouncement(title);

  return (
    <EmptyState icon={SPEECH_ERROR_ICONS[error]} title={title} message={t(`voice.errors.${error}.message`)}>
      {error === 'denied' && <Button label={t('common.openSettings')} onPress={links.openSystemSettings} />}
      <Button
        label={t('common.retry')}
        variant={error === 'denied' ? 'outline' : 'primary'}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
