import type { PhraseList } from '../phrases';

/**
 * By month and day. A third number is a weekday: the first one on or after that day.
 * A name that is also a season, such as "Christmas", is a day only after "on".
 */
export const NAMED_DAYS: Record<string, PhraseList> = {
  '01-01': `new years day, on new years, (en|dia de) ano nuevo, primer dia del ano,
    first day of the year`,
  '01-05': '(en|) (la|) (noche|vispera) de reyes',
  '01-06': '(en|dia de) reyes',
  '02-14': 'valentines day, on valentines, (en|dia de) san valentin, dia de los enamorados',
  '03-17': 'st patricks day',
  '10-31': '(on|en) halloween, halloween night',
  '11-02': '(en|) dia de (los|) muertos',
  '11-05': 'bonfire night',
  '11-22-4': 'thanksgiving day, (on|at) thanksgiving',
  '11-23-5': '(en|) (el|) black friday',
  '12-24': 'christmas eve, xmas eve, (en|) nochebuena, (en|) noche buena',
  '12-25':
    '(christmas|xmas) (day|morning), (on|at|since) (christmas|xmas), (en|dia de|desde) navidad',
  '12-26': 'boxing day, day after christmas',
  '12-31': `new years eve, nye, hogmanay, last day of the year, (en|) nochevieja, (en|) noche vieja,
    (en|a|) fin de ano, ultimo dia del ano`,
};
