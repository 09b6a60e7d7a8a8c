import {useToast} from '../../../components';
import type {LocationResult} from '../../../device/LocationService';
import type {SigningLocation} from '../../attachments/components/SigningLocationCard';
import {useCurrentLocation} from '../../attachments/hooks/useCurrentLocation';
import {
  listSignatures,
  type FinishDraft,
  type FinishDraftState,
} from './useFinishDraft';

/** The location that the signatures carry or, before any is taken, that of the device. */
function selectSigningLocation(
  draft: FinishDraft,
  deviceLocation: LocationResult | undefined,
): SigningLocation | undefined {
  const fixes = listSignatures(draft).map(signature => signature.fix);
  const [firstFix] = fixes;
  if (fixes.includes(null)) {
    return deviceLocation?.kind === 'denied'
      ? deviceLocation
      : {kind: 'unavailable'};
  }
  return firstFix ? {kind: 'fix', fix: firstFix} : deviceLocation;
}

/**
 * A signature keeps the fix of the moment it was taken, because the ticket may
 * be finished elsewhere. Only `refreshLocation` replaces that fix.
 */
export function useSigningLocation({draft, updateDraft}: FinishDraftState) {
  const toast = useToast();
  const deviceLocation = useCurrentLocation();

  async function refreshLocation() {
    const result = await deviceLocation.refreshLocation();
    if (result.kind !== 'fix') {
      return;
    }
    const {fix} = result;
    const outcome = await updateDraft(({signature, contractSignature}) => ({
      signature: signature && {...signature, fix},
      contractSignature: contractSignature && {...contractSignature, fix},
    }));
    toast.showOutcome(outcome);
  }

  return {
    location: selectSigningLocation(draft, deviceLocation.result),
    refreshLocation,
  };
}
