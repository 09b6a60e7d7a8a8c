import {useState} from 'react';
import {addAttachment} from '../../../../domain/attachments/addAttachment';
import {
  getParentFields,
  type WorkOrder,
} from '../../../../domain/workOrders/workOrder';
import {useConfirm, useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {PhotoSource} from '../../../device/PhotoPicker';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSubmitWrite} from '../../../store/hooks';

/** Picks photos and queues each as an attachment of `workOrder`. */
export function useAddPhotos(workOrder: WorkOrder) {
  const {t} = useTranslation();
  const device = useDevice();
  const submitWrite = useSubmitWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function attachPhoto(storedName: string) {
    const outcome = await submitWrite(
      addAttachment,
      {
        ...getParentFields(workOrder),
        kind: 'photo',
        capturedAt: new Date().toISOString(),
      },
      {file: {storedName}},
    );
    toast.showOutcome(outcome);
  }

  async function explainDenial() {
    const shouldOpenSettings = await confirm({
      title: t('attachments.photos.deniedTitle'),
      message: t('attachments.photos.denied'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await device.openSettings?.();
    }
  }

  async function addPhotos(source: PhotoSource, maxCount: number) {
    setIsPicking(true);
    const result = await device.photos
      .pick(source, maxCount)
      .finally(() => setIsPicking(false));
    if (result.kind === 'denied') {
      await explainDenial();
    } else if (result.kind === 'unavailable') {
      toast.showError(t('attachments.photos.unavailable'));
    } else if (result.kind === 'picked') {
      for (const fileName of result.fileNames) {
        await attachPhoto(fileName);
      }
      if (result.failedCount > 0) {
        toast.showError(
          t('attachments.photos.failed', {count: result.failedCount}),
        );
      }
    }
  }

  return {addPhotos, isPicking};
}
