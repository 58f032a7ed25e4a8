import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';

interface RuleOfferProps {
  text: string;
  isTaken: boolean;
  onChange: (isTaken: boolean) => void;
}

/** Offers to make a rule of the correction that is about to be saved. */
export function RuleOffer({ text, isTaken, onChange }: RuleOfferProps): ReactNode {
  const { t } = useText();
  return (
    <Row>
      <Chip
        role="checkbox"
        icon={isTaken ? SquareCheck : Square}
        label={t('filing.rule.always', { text })}
        selected={isTaken}
        onPress={() => onChange(!isTaken)}
      />
    </Row>
  );
}
