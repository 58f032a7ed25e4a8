import { lazy } from 'react';

export { parseBalance } from './accounts/balance-fields';
export { asShown } from './accounts/wording';
export { MoneyCard } from './home/money-card';
export { TotalNotes } from './total-notes';
export { CashQuestion } from './matching/cash-question';
export { ToCheckNotice } from './matching/doubts-notice';
export { isAccepted, MatchNotices } from './matching/match-notices';
export { AffordAnswer } from './ahead/afford-answer';
export { FirstBalance } from './ahead/balance-prompt';
export { briefAmount } from './brief-amount';
export { standingWords } from './budgets/wording';
export { KeptLine } from './kept-line';
export { ShareOfferCard } from './goals/share-offer';

/** It brings the whole transaction list, which Home must not wait for. */
export const LabelScreen = lazy(async () => ({
  default: (await import('./payees/label-screen')).LabelScreen,
}));
