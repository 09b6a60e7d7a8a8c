import {useState} from 'react';
import type {Attachment} from '../../../../domain/attachments/records';
import {Column, Dialog, IconButton, Row, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useOperatorNames} from '../../../store/hooks';
import {AttachmentImage} from './AttachmentImage';
import {ZoomView} from './ZoomView';

const ZOOM_SCALE = 3;

interface PhotoViewerProps {
  photos: readonly Attachment[];
  initialIndex: number;
  onDismiss: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onDismiss,
}: PhotoViewerProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const getOperatorName = useOperatorNames();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];
  const label = t('attachments.photos.label', {
    position: index + 1,
    total: photos.length,
  });

  if (!photo) {
    return null;
  }
  return (
    <Dialog size="large" scroll={false} title={label} onDismiss={onDismiss}>
      <ZoomView scale={isZoomed ? ZOOM_SCALE : 1}>
        <AttachmentImage key={photo.id} attachment={photo} label={label} />
      </ZoomView>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label={t('attachments.photos.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Column fill>
          <Text variant="secondary" align="center">
            {joinFacts(
              getOperatorName(photo.operatorId),
              formatDateTime(photo.capturedAt),
            )}
          </Text>
        </Column>
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={t(
            isZoomed
              ? 'attachments.photos.zoomOut'
              : 'attachments.photos.zoomIn',
          )}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          icon="chevron-right"
          label={t('attachments.photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Dialog>
  );
}
