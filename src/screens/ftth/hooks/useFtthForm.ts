import type {FtthData} from '../../../../domain/ftth/records';
import {updateFtth} from '../../../../domain/ftth/updateFtth';
import {useWriteForm} from '../../../components';

export function useFtthForm(ftth: FtthData, onSaved: () => void) {
  return useWriteForm(updateFtth, {
    record: ftth,
    defaultValues: {
      ctoId: ftth.ctoId,
      port: ftth.port,
      olt: ftth.olt || null,
      onuSerial: ftth.onuSerial,
      vlan: ftth.vlan,
      signalDbm: ftth.signalDbm,
    },
    toInput: ({olt, ...values}) => ({...values, olt: olt ?? ''}),
    onSaved,
  });
}

export type FtthForm = ReturnType<typeof useFtthForm>;
