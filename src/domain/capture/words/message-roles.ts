import type { PhraseList } from '../phrases';

/** The words that banks write. Of phrases that start together, the longest is the one that counts. */
export type MessageWords = Record<
  /** Verbs for money that has left, and that has come. */
  | 'left'
  | 'came'
  /** Nouns for the same, which decide only where no verb does. */
  | 'outgoing'
  | 'incoming'
  /** Nouns for a movement either way. */
  | 'movement'
  /** The money came, or left, whatever else is said: "sent you", "credited to the beneficiary". */
  | 'surelyIn'
  | 'surelyOut'
  | 'refund'
  /** The reader's own payment has reached a card or a biller. */
  | 'settled'
  | 'cash'
  /** Makes the verb after it something that has yet to happen. */
  | 'modal'
  /** What a notice is about. */
  | 'code'
  | 'failed'
  | 'pending'
  | 'offer'
  /** Tells the reader to type in the number after it. */
  | 'enter'
  /** Opening a sentence, tells the reader to do something with a sum. */
  | 'urges'
  /** Says how things stand, where a payment's message says what happened. */
  | 'standing'
  /** Makes a sum the total of many payments. */
  | 'period'
  /** Advice that closes a message, and whose words say nothing of the payment. */
  | 'advice'
  /** What a figure is, by the label before it. */
  | 'amount'
  | 'balance'
  | 'fee'
  /** Makes the figure before it a balance. */
  | 'remains'
  | 'account'
  | 'card'
  | 'creditCard'
  /** May stand between an account and its digits. */
  | 'ending'
  /** Labels of the other party, and of a description. */
  | 'payee'
  | 'details'
  | 'at'
  | 'to'
  | 'from'
  /** Leads a name only where none of the above does. */
  | 'about'
  /** Ends a name, if it is in lower case. */
  | 'grammar'
  /** Speaks to the reader. */
  | 'you'
  | 'yours'
  /** People write these of themselves, and banks do not. */
  | 'me'
  /** Banks write these, and people do not. */
  | 'jargon'
  | 'greeting'
  /** A full stop after these ends no sentence. */
  | 'shortened',
  PhraseList
>;
