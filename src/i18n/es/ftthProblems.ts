import type {ftthProblems as english} from '../en/ftthProblems';

export const ftthProblems: typeof english = {
  olt_unreachable:
    'El servidor no llega a la OLT. Inténtalo de nuevo y avisa a la oficina si continúa.',
  olt_timeout:
    'La OLT no respondió a tiempo. Inténtalo de nuevo y avisa a la oficina si continúa.',
  olt_busy:
    'La OLT está ocupada con otra tarea. Inténtalo de nuevo en un minuto.',
  olt_login_refused:
    'La OLT rechazó el acceso. Un administrador debe revisar su usuario y contraseña.',
  olt_host_key_changed:
    'La clave de host de la OLT cambió, así que no se le envió nada. Un administrador debe averiguar por qué y restablecerla.',
  olt_algorithm_mismatch:
    'La OLT y el servidor no acordaron un cifrado. Un administrador puede activar los algoritmos SSH antiguos para esta OLT.',
  olt_reply_unrecognized:
    'La OLT dio una respuesta que Lastspan no entiende ({{detail}}). Pide a la oficina que revise esta ONU en la OLT.',
  olt_command_refused:
    'La OLT rechazó un comando: «{{detail}}». Envía este mensaje a la oficina.',
  olt_profile_missing:
    'La OLT no tiene el perfil «{{detail}}». Un administrador debe corregir los ajustes de esta OLT.',
  olt_read_only:
    'Esta OLT es de solo lectura. Pide a un administrador que permita la escritura.',
  olt_manual:
    'Esta OLT se configura a mano y no se puede leer. Añade una lectura del medidor.',
  pon_port_full:
    'El puerto PON {{detail}} no admite otra ONU. Pide a la oficina que quite las que no se usan.',
  onu_not_detected:
    'La OLT no ve la ONU {{detail}}. Revisa la serie, la fibra y la energía de la ONU e inténtalo de nuevo.',
  onu_not_authorized:
    'La ONU {{detail}} no está autorizada en esta OLT. Revisa la serie y la OLT, o aprovisiónala.',
  onu_owned_by_other_service:
    'La ONU sigue aprovisionada para otro servicio ({{detail}}). Quítala primero de ese servicio o usa otra ONU.',
  onu_configured_externally:
    'Esta ONU se configuró directamente en la OLT ({{detail}}), así que no se tocó. Revisa la serie. Para aprovisionarla desde aquí, pide a la oficina que la quite de la OLT.',
  provision_interrupted:
    'El servidor no pudo terminar. Aprovisiona de nuevo; nada se añade dos veces.',
  swap_confirmation_required:
    'Primero hay que quitar la ONU anterior {{detail}}. Aprovisiona de nuevo y confirma su serie.',
  invalid_onu_serial:
    'Escribe 12 caracteres, como HWTC1A2B3C4D, o los 16 de la etiqueta',
  onu_serial_taken: 'Esta ONU está en el servicio de {{customerName}}',
  port_taken: '{{customerName}} ya tiene el puerto {{port}} de {{box}}',
  signal_not_negative: 'Escribe la lectura con el signo menos',
  port_needs_box: 'Elige primero una caja',
  not_a_splitter_box: 'Esta caja ya no está en el mapa',
  olt_required: 'Primero elige la OLT en los datos FTTH de este servicio.',
  onu_serial_required:
    'Primero escribe la serie de la ONU en los datos FTTH de este servicio.',
  vlan_required: 'Primero escribe la VLAN en los datos FTTH de este servicio.',
  provision_service_cancelled:
    'No se puede aprovisionar un servicio cancelado.',
  provision_not_manual: 'Esta solicitud ya no espera un resultado',
  ticket_of_other_service: 'Este ticket es de otro servicio',
  olt_name_taken: 'Otra OLT tiene este nombre',
  olt_address_taken: 'Otra OLT tiene esta dirección y este puerto',
  invalid_host: 'Escribe una dirección IP o un nombre de host, sin puerto',
  invalid_profile: 'Usa solo letras, números, puntos, guiones y guiones bajos',
};
