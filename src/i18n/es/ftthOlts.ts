import type {ftthOlts as english} from '../en/ftthOlts';

export const ftthOlts: typeof english = {
  title: 'OLT',
  add: 'Añadir OLT',
  edit: 'Editar OLT',
  emptyTitle: 'Aún no hay OLT',
  emptyMessage:
    'Añade una para que los técnicos puedan leer señales y aprovisionar ONU.',
  manual: 'Manual',
  readOnly: 'Solo lectura',
  writingOn: 'Con escritura',
  equipmentSection: 'Equipo',
  connectionSection: 'Conexión SSH',
  manualHint:
    'Lastspan no se conecta a esta OLT. Cada solicitud de aprovisionamiento espera a que un operador la marque como hecha o fallida.',
  readOnlyHint:
    'Los técnicos pueden leer esta OLT, pero no aprovisionar en ella. Cuando pase la prueba de conexión, edítala y permite la escritura.',
  hostHint: 'Una dirección IP o un nombre de host al que llegue el servidor',
  passwordHint:
    'Déjala vacía para conservar la guardada. Escríbela de nuevo si cambia la dirección.',
  legacyHint: 'Cifrado más débil, para firmware antiguo que no ofrece otro',
  gemIndexHint: 'El puerto GEM que lleva el tráfico de internet',
  userVlanHint:
    'La VLAN del lado de la ONU. Déjala vacía para usar la de cada servicio.',
  sameAsServiceVlan: 'La del servicio',
  writeHint:
    'Permite que Aprovisionar añada y quite ONU y guarde la configuración de la OLT',
  profiles: {
    huawei: {
      line: 'Perfil de línea',
      service: 'Perfil de servicio',
      hint: 'Su ID o nombre en la OLT',
    },
    zte: {
      line: 'Perfil T-CONT',
      service: 'Tipo de ONU',
      hint: 'Su nombre en la OLT',
    },
  },
  test: {
    start: 'Probar conexión',
    succeeded: 'Conexión correcta.',
    onuCount: 'ONU sin autorizar: {{onuCount}}.',
    profilesFound: 'Los dos perfiles existen.',
  },
  hostKey: {
    pinned: 'Lastspan solo inicia sesión si la OLT presenta esta clave.',
    notPinned:
      'No hay ninguna clave guardada. La próxima conexión guarda la que presente la OLT.',
    reset: 'Restablecer clave',
    resetTitle: '¿Restablecer la clave de host?',
    resetMessage:
      'Hazlo solo si se reemplazó la OLT o su clave. El próximo equipo que responda en esta dirección recibirá la contraseña.',
  },
};
