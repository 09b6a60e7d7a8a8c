import {useState} from 'react';
import {MAX_PHOTO_COUNT} from '../../../../domain/attachments/records';
import {selectAttachments} from '../../../../domain/attachments/selectAttachments';
import {canAnnotateParent} from '../../../../domain/history/parents';
import type {WorkOrder} from '../../../../domain/workOrders/workOrder';
import {
  ActionTile,
  Row,
  SectionCard,
  Text,
  Touchable,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useActor, useRecordsBy} from '../../../store/hooks';
import {useAddPhotos} from '../hooks/useAddPhotos';
import {AttachmentImage} from './AttachmentImage';
import {useStyles} from './attachments.styles';
import {PhotoViewer} from './PhotoViewer';

export function PhotosCard({workOrder}: {workOrder: WorkOrder}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const canAddPhotos = canAnnotateParent(useActor(), workOrder.type);
  const {addPhotos, isPicking} = useAddPhotos(workOrder);
  const {data: attachments = []} = useRecordsBy(
    'attachments',
    'parentId',
    workOrder.id,
  );
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = selectAttachments(attachments, 'photo');
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  if (!canAddPhotos && photos.length === 0) {
    return null;
  }
  return (
    <SectionCard
      icon="photo-library"
      title={t('attachments.photos.title')}
      trailing={
        <Text variant="secondary">
          {t('attachments.photos.count', {
            total: photos.length,
            max: MAX_PHOTO_COUNT,
          })}
        </Text>
      }>
      {photos.length > 0 && (
        <Row wrap gap="sm">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('attachments.photos.label', {
                position: index + 1,
                total: photos.length,
              })}
              onPress={() => setViewedIndex(index)}
              style={styles.thumbnail}>
              <AttachmentImage attachment={photo} />
            </Touchable>
          ))}
        </Row>
      )}
      {canAddPhotos && remainingCount > 0 && (
        <Row gap="sm" align="stretch">
          <ActionTile
            icon="photo-camera"
            label={t('attachments.photos.camera')}
            disabled={isPicking}
            onPress={() => addPhotos('camera', 1)}
          />
          <ActionTile
            icon="add-photo-alternate"
            label={t('attachments.photos.gallery')}
            disabled={isPicking}
            onPress={() => addPhotos('gallery', remainingCount)}
          />
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </SectionCard>
  );
}
