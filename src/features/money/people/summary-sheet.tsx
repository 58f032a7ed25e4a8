import { type ReactNode, useState } from 'react';

import { useText } from '@/i18n';
import { shareText } from '@/platform/files/share-text';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { showToast } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/sheet';

/** Shows the text before it leaves the device. */
export function SummarySheet({ text, onClose }: { text: string; onClose: () => void }): ReactNode {
  const { t } = useText();
  const [hasFailed, setFailed] = useState(false);

  function onShared({ isCopied }: { isCopied: boolean }): void {
    if (isCopied) {
      showToast(t('people.person.copied'));
    }
    onClose();
  }

  const share = (): void => void shareText(text).then(onShared, () => setFailed(true));
  return (
    <Sheet
      title={t('people.person.summary')}
      onClose={onClose}
      footer={<Button label={t('people.share.chip')} onPress={share} />}
    >
      <FieldError error={hasFailed ? t('people.person.notShared') : undefined} />
      <Text selectable testID="summary">
        {text}
      </Text>
    </Sheet>
  );
}
