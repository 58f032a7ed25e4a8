/** How a line that asks whether an amount can be spent begins, in lower case and without accents. */
export const ASKS_TO_AFFORD = new RegExp(
  `^(?:(?:hey|so|ok|and|oye|y|che) )?(?:${[
    '(?:can|could) (?:i|we) (?:still |really )?(?:afford|spend)',
    '(?:do|will|would) (?:i|we) have enough',
    '(?:am i|are we|will i be) able to afford',
    'is it (?:ok|okay|safe) to spend',
    '(?:si )?(?:me|nos) (?:alcanza|alcanzaria|alcanzara|llega para|da para|da el dinero|da la plata)',
    '(?:me |nos )?(?:lo )?(?:puedo|podemos|podria) (?:permitir|gastar|dar el lujo)(?:me|nos)?',
    '(?:puedo|podemos) (?:darme|darnos) el lujo',
    '(?:tengo|tenemos) (?:suficiente|bastante) para',
  ].join('|')}) `,
);
