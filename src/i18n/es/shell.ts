import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: {
    index: 'Inicio',
    money: 'Dinero',
    tasks: 'Tareas',
    habits: 'Hábitos',
    workouts: 'Entrenos',
  },
  sections: 'Secciones',
  typeOrSay: 'Escribe o dicta algo',
  example: {
    money: '«comida {{lunch}} con tarjeta»',
    tasks: '«llamar a Sam el viernes»',
    habits: '«leí 10 páginas»',
    workouts: '«corrí 5 km en 28 min»',
  },
  speak: 'Dictar un registro',
  notifications: 'Notificaciones',
  levelUp: 'Nivel {{level}}',
  levelUpBody: 'Subiste de nivel. ¡Sigue así!',
  discard: {
    title: '¿Descartar los cambios?',
    body: 'Lo que escribiste no se ha guardado.',
    confirm: 'Descartar',
    keep: 'Seguir editando',
  },
  writeFailed: {
    title: 'No se pudo guardar',
    body: 'No se cambió nada y tus demás registros están a salvo. Comprueba que haya espacio libre en el dispositivo e inténtalo de nuevo.',
  },
  otherTab: {
    title: 'Abierta en otra pestaña',
    body: 'Para proteger tus datos, la app funciona en una sola pestaña a la vez. Cierra la otra y esta continuará sola.',
  },
  openFailed: {
    saveCopy: 'Guardar una copia de los datos',
    copyFailed: 'No se pudo leer el archivo.',
    title: 'No se pudieron abrir tus datos',
    body: 'No se ha borrado nada. Comprueba que el dispositivo tenga espacio libre y permita guardar datos, e inténtalo de nuevo.',
    newer:
      'Se guardaron con una versión más reciente de la app. No se ha borrado nada. Actualiza la app para abrirlos.',
  },
  crashed: {
    title: 'Esta pantalla tuvo un problema',
    body: 'Todo lo que guardaste está a salvo.',
  },
  notFound: {
    title: 'Aquí no hay nada',
    body: 'Puede que el enlace sea antiguo o esté mal escrito.',
  },
  details: 'Detalles técnicos',
  goHome: 'Ir a Inicio',
};
