import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  section: 'Tus datos',
  export: {
    title: 'Exportar',
    about: 'Todo en un zip, en JSON y CSV',
    working: 'Exportando',
    savedQuestion: '¿Guardaste el archivo?',
    savedWhy: 'Si no, la app te recordará que guardes una copia.',
    saved: 'Lo guardé',
    notSaved: 'Todavía no',
    failed: 'No se pudo exportar. Revisa el espacio libre e inténtalo de nuevo.',
  },
  reminder: {
    title: 'Tus registros solo están en este dispositivo',
    text: 'Guarda una copia por si lo pierdes.',
    later: 'Ahora no',
  },
  restore: {
    title: 'Restaurar',
    about: 'Desde una exportación o tu copia de seguridad',
    atOnboarding: 'Ya tengo datos',
    fromFile: 'Elegir un archivo exportado',
    fromFileAbout: 'El zip que exportó esta app',
    fromAccount: 'Restaurar desde tu cuenta',
    fromAccountAbout: 'Necesitas tu clave de recuperación',
    effect:
      'Al restaurar se añaden estos registros, y los que cambiaste o eliminaste vuelven a estar como en el archivo. No se quita nada y puedes deshacerlo.',
    exportedOn: 'Exportado: {{when}}',
    another: 'Elegir otro archivo',
    working: 'Restaurando',
    undoing: 'Deshaciendo',
    done: 'Tus datos están restaurados',
    undone: 'Se deshizo la restauración',
    counts: {
      transactions: 'Movimientos',
      accounts: 'Cuentas',
      budgets: 'Presupuestos',
      goals: 'Metas',
      habits: 'Hábitos',
      tasks: 'Tareas',
      workouts: 'Entrenamientos',
    },
    refused: 'No se cambió nada',
    faults: {
      notAnExport:
        'Este archivo no es una exportación de esta app. Si es de un banco o de otra app, usa Importar en Ajustes.',
      damaged: 'Este archivo está dañado o fue editado. Prueba con otra copia o exporta de nuevo.',
      newer: 'Este archivo es de una versión más reciente. Actualiza la app e inténtalo de nuevo.',
      tooLarge: 'Este archivo supera los 300 MB que admite una restauración.',
      failed: 'No se pudo leer o guardar el archivo. Revisa el espacio libre e inténtalo de nuevo.',
    },
  },
  sync: {
    title: 'Copia y sincronización',
    off: 'Desactivada',
    introTitle: 'Una copia de seguridad que solo tú puedes abrir',
    intro:
      'Tus registros se cifran en este dispositivo antes de salir y se mantienen al día en todos tus dispositivos. El servidor no puede leerlos.',
    signInToResume: 'En pausa hasta que inicies sesión',
    turnOn: 'Activar la copia',
    noneTitle: 'Esta cuenta no tiene copia',
    none: 'Activa la copia en el dispositivo que tiene tus registros, o restaura un archivo exportado.',
    status: {
      waiting: 'Pendiente de sincronizar',
      syncing: 'Sincronizando',
      down: 'Descargando',
      up: 'Subiendo',
      synced: 'Al día',
      offline: 'Sin conexión con el servidor',
      failed: 'No se pudo sincronizar',
      stopped: 'La sincronización se detuvo',
    },
    willRetry: 'Tus cambios están a salvo en este dispositivo. Se reintentará automáticamente.',
    lastSynced: 'Última vez: {{when}}',
    now: 'Sincronizar ahora',
    storage: 'Espacio',
    used: '{{used}} MB de {{quota}} MB',
    stops: {
      unreadable:
        'Una parte de la copia no se pudo abrir, así que no se usó. Crea una copia nueva desde el dispositivo con los registros más recientes.',
      newer:
        'Otro dispositivo usa una versión más reciente de la app. Actualiza esta para seguir sincronizando.',
      vaultGone:
        'La copia se eliminó o se reemplazó desde otro dispositivo. Tus registros de aquí siguen intactos.',
      rolledBack:
        'El servidor perdió cambios que ya tenía. Crea una copia nueva desde el dispositivo con los registros más recientes.',
      quotaFull:
        'La copia está llena. Una nueva guarda tus registros sin el historial de sus cambios, así que ocupa menos.',
      keyMissing:
        'Este dispositivo ya no tiene la clave de recuperación. Escríbela para seguir sincronizando.',
    },
    review: 'Revisar',
    startNew: 'Crear una copia nueva desde este dispositivo',
    startNewAbout: 'Si perdiste la clave, o la copia está llena o dañada',
    startNewTitle: '¿Reemplazar tu copia?',
    startNewMessage:
      'La copia nueva tendrá solo lo que hay en este dispositivo, y otra clave. Tus otros dispositivos conservan sus registros y los añaden cuando escribas esa clave en ellos.',
    startNewConfirm: 'Crear una clave nueva',
    turnOff: 'Desactivar en este dispositivo',
    turnOffTitle: '¿Dejar de sincronizar este dispositivo?',
    turnOffMessage:
      'Tus registros y la copia se conservan. Este dispositivo olvida la clave de recuperación, así que la necesitarás para volver a activarla.',
    turnOffConfirm: 'Desactivar',
    remove: 'Eliminar la copia',
    removeTitle: '¿Eliminar la copia del servidor?',
    removeMessage:
      'Todos tus dispositivos dejan de sincronizarse. Cada uno conserva sus registros.',
    offerTitle: '¿Restaurar tu copia?',
    offerMessage:
      'Esta cuenta tiene una copia. Con tu clave de recuperación, se combina con lo que hay en este dispositivo.',
  },
  key: {
    title: 'Clave de recuperación',
    show: 'Ver la clave de recuperación',
    about:
      'Necesitas esta clave para abrir tu copia en otro dispositivo. Guárdala en un lugar seguro.',
    warning:
      'Si pierdes esta clave y todos tus dispositivos, pierdes la copia. Nadie puede restablecerla, ni siquiera con tu contraseña.',
    saveFile: 'Guardar como archivo',
    fileName: 'clave-de-recuperacion.txt',
    saved: 'Ya la guardé',
    confirm: 'Escribe la clave que guardaste, para comprobar que está bien.',
    showAgain: 'Ver la clave otra vez',
    joinTitle: 'Esta cuenta tiene una copia',
    join: 'Escribe su clave de recuperación. Un dispositivo que ya se sincroniza la muestra en Ajustes, en Copia y sincronización. No se quita nada de este dispositivo.',
    joinAction: 'Restaurar y sincronizar',
    mistyped: 'No es una clave completa. Revisa sus 28 caracteres.',
    notThisKey: 'No es la clave que acabas de ver.',
    wrong: 'Esa clave es de otra copia.',
  },
  erase: {
    title: 'Eliminar todos los datos',
    word: 'ELIMINAR',
    device: 'Todos los registros y ajustes de este dispositivo, con sus recordatorios y claves',
    account: 'Tu cuenta, con su copia, XP, amigos y suscripción',
    final: 'No se puede deshacer. Exporta antes si quieres una copia.',
    goes: 'Qué se eliminará',
    signedOut:
      'No has iniciado sesión, así que esto no toca la cuenta {{email}} ni su copia. Si aún existen, inicia sesión antes para eliminarlas también.',
    field: 'Escribe {{word}} para confirmar',
    notTyped: 'No se elimina nada hasta que escribas {{word}}',
    action: 'Eliminar todo',
    unknownTitle: 'Puede que tu cuenta no se haya eliminado',
    unreachableTitle: 'Tu cuenta no se eliminó',
    unreachable:
      '{{cause}} Si borras solo este dispositivo, tu cuenta, copia, XP, amigos y suscripción pueden seguir en el servidor hasta que inicies sesión y los elimines.',
    deviceOnly: 'Borrar solo este dispositivo',
    done: 'Se eliminó todo',
    deviceDone: 'Se borró este dispositivo',
  },
  lock: {
    title: 'Bloqueo de la app',
    about: 'Pide tu rostro, huella o código',
    notInBrowser:
      'Solo en la app del teléfono. El navegador depende del bloqueo de tu dispositivo.',
    needsPasscode: 'Primero configura un bloqueo de pantalla en este teléfono',
    failed: 'No se pudo cambiar el bloqueo',
    locked: 'App bloqueada',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear la app',
  },
};
