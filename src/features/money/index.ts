export { parseBalance } from './accounts/balance-fields';
export { asShown } from './accounts/wording';
export { MoneyCard } from './home/money-card';
export { TotalNotes } from './total-notes';
export { CashQuestion } from './matching/cash-question';
export { ToCheckNotice } from './matching/doubts-notice';
export { isAccepted, MatchNotices } from './matching/match-notices';
export { AffordAnswer } from './ahead/afford-answer';
export { FirstBalance } from './ahead/balance-prompt';
