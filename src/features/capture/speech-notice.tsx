import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useText } from '@/i18n';
import { recognizer } from '@/platform/speech/speech';
import type { SpeechProblem } from '@/platform/speech/speech-type';
import { Notice, type Offer } from '@/ui/layout/notice';

interface SpeechNoticeProps {
  problem: SpeechProblem;
  locales: string[];
  onRetry: () => void;
}

type Advice = 'browserSettings' | 'downloading' | 'downloaded' | 'downloadFailed' | 'addKeyboard';

/** Why the app is not listening, and the way out. */
export function SpeechNotice({ problem, locales, onRetry }: SpeechNoticeProps): ReactNode {
  const { t } = useText();
  const { download, openSettings } = recognizer;
  const [advice, setAdvice] = useState<Advice | null>(
    problem === 'noModel' && !download ? 'addKeyboard' : null,
  );

  function install(): void {
    setAdvice('downloading');
    download?.(locales).then(
      (installed) => setAdvice(installed ? 'downloaded' : 'downloading'),
      () => setAdvice('downloadFailed'),
    );
  }

  const offers: Partial<Record<SpeechProblem, Offer | null>> = {
    denied: openSettings
      ? { label: t('capture.speech.openSettings'), onPress: openSettings }
      : { label: t('capture.speech.findSettings'), onPress: () => setAdvice('browserSettings') },
    noModel: download ? { label: t('capture.speech.download'), onPress: install } : null,
    unsupported: null,
  };
  const retry = { label: t('capture.speech.retry'), onPress: onRetry };
  const offer = advice || !(problem in offers) ? retry : offers[problem];
  return (
    <View role="alert">
      <Notice
        icon={MicOff}
        tone="warning"
        title={t(`capture.speech.${problem}.title`)}
        text={advice ? t(`capture.speech.${advice}`) : t(`capture.speech.${problem}.text`)}
        action={offer ?? undefined}
      />
    </View>
  );
}
