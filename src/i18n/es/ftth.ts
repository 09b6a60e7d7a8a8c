import type {ftth as english} from '../en/ftth';
import {ftthOlts} from './ftthOlts';
import {ftthProblems} from './ftthProblems';

export const ftth: typeof english = {
  title: 'FTTH',
  service: 'Servicio',
  collectInfo: 'Obtener datos',
  collectedInfo: 'Datos obtenidos',
  noTicketReading:
    'Aún no hay lecturas. Obtener datos lee esta línea y sus vecinas en la OLT.',
  boxTickets: 'Tickets abiertos en esta caja',
  otherBoxTickets: 'Otros tickets abiertos en esta caja',
  grades: {
    too_strong: 'Demasiado fuerte',
    good: 'Buena',
    marginal: 'Al límite',
    bad: 'Mala',
    no_light: 'Sin luz óptica',
    no_power: 'Sin energía',
    offline: 'Desconectada',
    no_reading: 'Sin lectura',
  },
  reading: {
    details: 'Detalles',
    detailsTitle: 'Detalles de la lectura',
    sources: {
      olt: 'De la OLT',
      meter: 'Medidor de potencia',
    },
    onuState: 'Estado de la ONU',
    onuStates: {
      online: 'En línea',
      offline: 'Desconectada',
    },
    ponPort: 'Puerto PON',
    distance: 'Distancia de fibra',
    lastDownCause: 'Causa de la última caída',
    downCauses: {
      power_loss: 'Corte de energía',
      signal_loss: 'Pérdida de señal',
      other: 'Otra',
    },
    neighbors: 'Otras líneas de esta caja',
    history: 'Lecturas de esta línea',
  },
  diagnosis: {
    thisBox: 'esta caja',
    fallenFrom: 'Antes esta línea marcaba {{signal}} dBm.',
    verdicts: {
      no_fault: 'Sin falla en la fibra.',
      drop: 'Probablemente la acometida de este cliente.',
      customer_power: 'Probablemente la energía del cliente.',
      box_or_feeder: 'Probablemente la caja o su troncal.',
      insufficient_data: 'Faltan datos para ubicar la falla.',
    },
    reasons: {
      signal_good: 'La señal está en el rango bueno.',
      power_loss_reported:
        'La ONU avisó que perdió la energía. Revisa el enchufe y la fuente.',
      neighbors_without_power_one:
        'La otra línea de {{box}} también perdió la energía: puede haber un corte en la calle.',
      neighbors_without_power_other:
        '{{affectedCount}} de las otras {{count}} líneas de {{box}} también perdieron la energía: puede haber un corte en la calle.',
      neighbors_unaffected_one:
        'Otra línea de {{box}} marca {{strongest}} dBm.',
      neighbors_unaffected_other:
        'Otras {{count}} líneas de {{box}} marcan de {{strongest}} a {{weakest}} dBm.',
      neighbors_affected_one: 'Otra línea de {{box}} tiene el mismo problema.',
      neighbors_affected_other:
        '{{affectedCount}} de otras {{count}} líneas de {{box}} tienen el mismo problema.',
      neighbors_split:
        'La mitad de las otras líneas de {{box}} tiene el mismo problema. Mide en la caja.',
      no_neighbors:
        'No se pudo comparar con otra línea de la misma caja. Mide en la caja.',
      no_signal_value:
        'La ONU está en línea, pero no informa su señal. Usa un medidor de potencia.',
      unknown_down_cause:
        'La OLT no indica por qué la ONU está desconectada. Revisa sus luces.',
    },
  },
  meter: {
    add: 'Añadir lectura del medidor',
    title: 'Lectura del medidor',
    signal: 'Señal',
    hint: 'Como la muestra el medidor en la ONU, con el signo menos',
  },
  ports: {
    title: 'Puertos',
    number: 'Puerto {{port}}',
    used: 'Puerto {{port}}, ocupado',
    free: 'Puerto {{port}}, libre',
    hint: 'Los puertos con borde están libres. Toca uno ocupado para ver quién lo tiene.',
    release: 'Liberar puerto {{port}}',
    heldTitle: '{{customerName}} tiene el puerto {{port}}',
    heldMessage:
      'Libéralo solo si su acometida ya no está conectada ahí. Su servicio sale de esta caja de inmediato.',
  },
  form: {
    title: 'Editar FTTH',
    boxSection: 'Caja y puerto',
    onuSection: 'OLT y ONU',
    boxDistance: 'A {{distance}} del cliente',
    noOlts: 'Un administrador añade las OLT en Administración.',
    serialHint: '12 o 16 caracteres, como en la etiqueta',
  },
  newOnus: {
    open: 'Elegir desde la OLT',
    title: 'ONU sin autorizar',
    emptyTitle: 'La OLT no ve ninguna ONU nueva',
    emptyMessage: 'Conecta la fibra, enciende la ONU y espera un minuto.',
  },
  provision: {
    title: 'Aprovisionamiento',
    start: 'Aprovisionar',
    running: 'Se está configurando la OLT.',
    retrying:
      'La OLT está ocupada. El servidor seguirá intentándolo unos minutos.',
    showProgress: 'Ver el avance',
    canClose:
      'Puede tardar más de un minuto. Continúa aunque cierres esta ventana.',
    offline:
      'No tienes conexión. El servidor continúa y verás el resultado al reconectarte.',
    succeeded:
      'La ONU {{serial}} está autorizada en la VLAN {{vlan}}. Obtén los datos para comprobar su señal.',
    removed: 'La OLT ya no tiene una ONU para este servicio.',
    failed: 'El aprovisionamiento falló.',
    oldOnuRemains: 'La ONU anterior {{serial}} sigue en la OLT.',
    swap: {
      title: '¿Quitar la ONU anterior {{serial}}?',
      message:
        'Comprueba esta serie en la etiqueta de la ONU que retiraste. Dejará de funcionar y {{newSerial}} ocupará su lugar.',
      confirm: 'Reemplazar ONU',
    },
    removal: {
      title: '¿Quitar la ONU {{serial}} de la OLT?',
      message:
        'El cliente queda sin internet hasta que se aprovisione otra ONU.',
      confirm: 'Quitar ONU',
    },
    manual: {
      waiting:
        'Esta OLT se configura a mano. Registra el resultado cuando alguien lo haya hecho.',
      confirm: 'Marcar como hecho',
      fail: 'Marcar como fallido',
      reason: 'Qué salió mal',
    },
    steps: {
      connect: 'Conectar con la OLT',
      find_onu: 'Buscar la ONU',
      remove_old_onu: 'Quitar la ONU anterior',
      authorize_onu: 'Autorizar la ONU',
      configure_vlan: 'Configurar la VLAN',
      save_configuration: 'Guardar la configuración',
      clear_old_olt: 'Quitar de la OLT anterior',
    },
    stepStatuses: {
      waiting: 'en espera',
      running: 'en curso',
      done: 'hecho',
      failed: 'falló',
    },
  },
  olts: ftthOlts,
  problems: ftthProblems,
  writes: {
    updateFtth: 'Edición de FTTH',
    recordMeterReading: 'Lectura del medidor',
    requestProvisioning: 'Solicitud de aprovisionamiento',
    recordManualProvisioning: 'Resultado del aprovisionamiento manual',
    collectFtthInfo: 'Obtención de datos',
    runProvisioning: 'Avance del aprovisionamiento',
    pinOltHostKey: 'Clave de host guardada',
    createOlt: 'Nueva OLT',
    updateOlt: 'Edición de OLT',
    resetOltHostKey: 'Restablecimiento de la clave de host',
  },
  fields: {
    ftth: {
      olt: 'OLT',
      ctoId: 'Caja (CTO)',
      port: 'Puerto',
      onuSerial: 'Serie de la ONU',
      signalDbm: 'Señal (dBm)',
      vlan: 'VLAN',
      provisionState: 'Aprovisionamiento',
    },
    readings: {
      signalDbm: 'Señal (dBm)',
    },
    olts: {
      name: 'Nombre',
      vendor: 'Modelo',
      host: 'Dirección',
      port: 'Puerto SSH',
      username: 'Usuario',
      password: 'Contraseña',
      legacyAlgorithms: 'Algoritmos SSH antiguos',
      hostKeyFingerprint: 'Clave de host',
      lineProfile: 'Perfil de línea',
      serviceProfile: 'Perfil de servicio',
      gemIndex: 'Índice GEM',
      userVlan: 'VLAN de usuario',
      writeEnabled: 'Permitir escritura',
    },
  },
  values: {
    ftth: {
      provisionState: {
        none: 'No solicitado',
        requested: 'Solicitado',
        ok: 'Aprovisionado',
        failed: 'Fallido',
      },
    },
    olts: {
      vendor: {
        huawei: 'Huawei MA5600T / MA5800',
        zte: 'ZTE C300 / C320',
        manual: 'Otro (se configura a mano)',
      },
    },
  },
};
