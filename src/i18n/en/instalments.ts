export const instalments = {
  timesEach: '{{times}} × {{each}}',
  numberOf: 'Instalment {{number}} of {{total}}',
  broughtForward: 'Instalments brought forward',
};
