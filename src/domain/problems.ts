/** Each code has a message under `problems` in both languages. */
export type ProblemCode =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'notANumber'
  | 'notADuration'
  | 'notPositive'
  | 'negative'
  | 'tooLarge'
  | 'noDecimals'
  | 'tooManyDecimals'
  | 'outOfRange'
  | 'unknownCurrency'
  | 'invalidDate'
  | 'futureDate'
  | 'pastDate'
  | 'alreadyUpcoming'
  | 'endBeforeStart'
  | 'nameTaken'
  | 'tooMany'
  | 'missingRecord'
  | 'spentThatDay'
  | 'otherKindThatDay'
  | 'emptyWorkout'
  | 'noSetsFilled'
  | 'noProgrammeDays'
  | 'noProgrammeWeekday'
  | 'undoOutdated'
  | 'lastArea'
  | 'sameAccount'
  | 'belowLeast'
  | 'ruleSetsNothing'
  | 'accountHasRecords'
  | 'noAccountToPayFrom'
  | 'goalFollowsAccount'
  | 'instalmentsNeedCard'
  | 'instalmentsCannotRepeat'
  | 'noInstalmentsLeft'
  | 'moreThanInstalments'
  | 'lessThanPrice'
  | 'moreThanLeft'
  | 'currencyLocked'
  | 'budgetExists'
  | 'splitsDoNotAddUp'
  | 'moreThanSaved'
  | 'notSavedYet'
  | 'paymentBelowInterest'
  | 'loanTooLong'
  | 'noRate';

export interface Problem {
  code: ProblemCode;
  /** `tooLong`, `tooMany` and `tooManyDecimals` take `max`; `outOfRange` takes `min` and `max`. */
  params?: Record<string, string | number>;
}

/** Problems by the name of the field they belong beside. */
export type Problems = Partial<Record<string, Problem>>;
