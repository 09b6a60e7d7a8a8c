import type {AnyWrite} from '../../../../domain/core/defineWrite';
import {createFeasibility} from '../../../../domain/feasibility/createFeasibility';
import type {Feasibility} from '../../../../domain/feasibility/records';
import {updateFeasibility} from '../../../../domain/feasibility/updateFeasibility';
import {useWriteForm} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  toCoordinateFields,
  toCoordinatesText,
} from '../../location/coordinatesText';

/** Edits `feasibility`, or creates a request without it. */
export function useFeasibilityForm(feasibility: Feasibility | undefined) {
  const navigation = useAppNavigation();
  const write: AnyWrite = feasibility ? updateFeasibility : createFeasibility;
  return useWriteForm(write, {
    record: feasibility,
    defaultValues: {
      name: feasibility?.name ?? '',
      phone: feasibility?.phone ?? '',
      address: feasibility?.address ?? '',
      coordinates: toCoordinatesText(feasibility),
      assigneeId: feasibility?.assigneeId ?? null,
      note: '',
    },
    toInput: ({coordinates, ...fields}) => ({
      ...fields,
      ...toCoordinateFields(coordinates),
    }),
    onSaved: ({id}) =>
      feasibility
        ? navigation.goBack()
        : navigation.replace('FeasibilityDetail', {feasibilityId: id}),
  });
}
