import {View} from 'react-native';
import {findLatestAttachment} from '../../../../domain/attachments/selectAttachments';
import {getCoordinates} from '../../../../domain/core/geo';
import {FactList, FactRow, SectionCard} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordsBy} from '../../../store/hooks';
import type {SignatureKind} from '../capturedSignature';
import {AttachmentImage} from './AttachmentImage';
import {useStyles} from './attachments.styles';
import {EmptySignature} from './SignaturePreview';

interface SignatureCardProps {
  parentId: string;
  kind: SignatureKind;
  /** Offers signing. Without it, the card appears only once there is a signature. */
  onSign?: () => void;
}

/** The latest attached signature of `kind`, with its time and location. */
export function SignatureCard({parentId, kind, onSign}: SignatureCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatCoordinates, formatDateTime} = useFormatter();
  const {data: attachments = []} = useRecordsBy(
    'attachments',
    'parentId',
    parentId,
  );
  const signature = findLatestAttachment(attachments, kind);
  const title = t(`values.attachments.kind.${kind}`);

  if (!signature) {
    return onSign ? (
      <SectionCard icon="draw" title={title}>
        <EmptySignature onPress={onSign} />
      </SectionCard>
    ) : null;
  }
  const coordinates = getCoordinates(signature);
  return (
    <SectionCard
      icon="draw"
      title={title}
      action={
        onSign && {label: t('attachments.signature.signAgain'), onPress: onSign}
      }>
      <View style={[styles.signatureFrame, styles.signaturePreview]}>
        <AttachmentImage attachment={signature} label={title} />
      </View>
      <FactList>
        <FactRow
          label={t('attachments.signature.signedAt')}
          value={formatDateTime(signature.capturedAt)}
        />
        <FactRow
          label={t('attachments.location.title')}
          value={
            coordinates ? formatCoordinates(coordinates) : t('common.none')
          }
        />
      </FactList>
    </SectionCard>
  );
}
