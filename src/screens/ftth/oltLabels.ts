import type {TFunction} from 'i18next';
import type {Olt} from '../../../domain/ftth/records';
import type {Status} from '../../components';

export function getOltStatus(t: TFunction, olt: Olt): Status {
  if (olt.vendor === 'manual') {
    return {label: t('ftth.olts.manual'), tone: 'slate'};
  }
  return olt.writeEnabled
    ? {label: t('ftth.olts.writingOn'), tone: 'green'}
    : {label: t('ftth.olts.readOnly'), tone: 'amber'};
}

export function formatOltAddress({host = '', port}: Olt): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
