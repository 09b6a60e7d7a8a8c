import {useState} from 'react';
import {
  DOCUMENT_CONTENT_PERMISSION,
  DOCUMENT_SEND_PERMISSIONS,
  type DocumentReference,
} from '../../../../domain/documents/records';
import {ActionTile, Row, SectionCard} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission} from '../../../store/hooks';
import {useDocument, type CustomerDocument} from '../hooks/useDocument';
import {usePdfFile} from '../hooks/usePdfFile';
import {EmailDialog} from './EmailDialog';
import {EmailList} from './EmailList';

function DocumentActions({document}: {document: CustomerDocument}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {documentType, documentId} = document;
  const canEmail = usePermission(DOCUMENT_SEND_PERMISSIONS[documentType]);
  const {sharePdf} = usePdfFile(document);
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  return (
    <>
      <Row gap="sm">
        <ActionTile
          needsConnection
          icon="visibility"
          label={t('documents.view')}
          onPress={() =>
            navigation.navigate('DocumentViewer', {documentType, documentId})
          }
        />
        {canEmail && (
          <ActionTile
            needsConnection
            icon="mail"
            label={t('documents.email')}
            onPress={() => setIsEmailOpen(true)}
          />
        )}
        <ActionTile
          needsConnection
          icon="share"
          label={t('documents.share')}
          onPress={sharePdf}
        />
      </Row>
      {isEmailOpen && (
        <EmailDialog
          document={document}
          onDismiss={() => setIsEmailOpen(false)}
        />
      )}
    </>
  );
}

/** Views, e-mails and shares an invoice, a contract or a visit report. */
export function DocumentCard({
  title,
  ...reference
}: DocumentReference & {title: string}) {
  const {data: document} = useDocument(reference);
  const canRead = usePermission(DOCUMENT_CONTENT_PERMISSION);
  return document && canRead ? (
    <SectionCard icon="picture-as-pdf" title={title}>
      <DocumentActions document={document} />
      <EmailList documentId={document.documentId} />
    </SectionCard>
  ) : null;
}
