export const instalments = {
  timesEach: '{{times}} × {{each}}',
  numberOf: 'Cuota {{number}} de {{total}}',
  broughtForward: 'Cuotas adelantadas',
};
