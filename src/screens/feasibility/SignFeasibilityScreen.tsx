import {toWorkOrder} from '../../../domain/workOrders/workOrder';
import {MissingRecordScreen} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecord, useSubmitWrites} from '../../store/hooks';
import {prepareSignatureWrite} from '../attachments/capturedSignature';
import {SignatureCapture} from '../attachments/components/SignatureCapture';

export function SignFeasibilityScreen({route}: ScreenProps<'SignFeasibility'>) {
  const {t} = useTranslation();
  const submitWrites = useSubmitWrites();
  const {data: feasibility, isLoading} = useRecord(
    'feasibilities',
    route.params.feasibilityId,
  );

  if (!feasibility) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <SignatureCapture
      title={t('values.attachments.kind.signature')}
      signerName={feasibility.name}
      onCapture={signature =>
        submitWrites([
          prepareSignatureWrite(toWorkOrder(feasibility), signature),
        ])
      }
    />
  );
}
