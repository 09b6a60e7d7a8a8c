import {
  createOlt,
  OLT_DEFAULTS,
  updateOlt,
} from '../../../../domain/ftth/oltWrites';
import type {Olt} from '../../../../domain/ftth/records';
import {useWriteForm} from '../../../components';

export function useOltForm(
  olt: Olt | undefined,
  onSaved: (saved: {id: string}) => void,
) {
  const settings = {...OLT_DEFAULTS, ...olt};
  return useWriteForm(olt ? updateOlt : createOlt, {
    record: olt,
    defaultValues: {
      name: olt?.name ?? '',
      vendor: olt?.vendor ?? 'huawei',
      host: settings.host,
      port: settings.port,
      username: settings.username,
      // The device never has the stored password. Left empty, it is not sent.
      password: '',
      legacyAlgorithms: settings.legacyAlgorithms,
      lineProfile: settings.lineProfile,
      serviceProfile: settings.serviceProfile,
      gemIndex: settings.gemIndex,
      userVlan: settings.userVlan,
      writeEnabled: settings.writeEnabled,
    },
    onSaved,
  });
}

export type OltForm = ReturnType<typeof useOltForm>;
