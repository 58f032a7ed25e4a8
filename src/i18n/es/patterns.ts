import type { patterns as english } from '../en/patterns';

export const patterns: typeof english = {
  factor: {
    training: 'Los días que entrenaste',
    habit: 'Los días que cumpliste «{{name}}»',
    limit: 'Los días que anotaste «{{name}}»',
  },
  outcome: {
    spending:
      '{{days}}, gastaste de media {{figure}} en {{name}}, frente a {{other}} los demás días.',
    tasks: '{{days}}, terminaste de media {{figure}} tareas, frente a {{other}} los demás días.',
    habit:
      '{{days}}, cumpliste «{{name}}» el {{figure}} de las veces, frente al {{other}} los demás días.',
    limit:
      '{{days}}, anotaste «{{name}}» el {{figure}} de las veces, frente al {{other}} los demás días.',
  },
  basis:
    'Según {{days}} de esos días y otros {{others}} ({{range}}). Van de la mano, pero eso no significa que una cosa cause la otra.',
};
