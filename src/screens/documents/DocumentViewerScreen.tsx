import {useState} from 'react';
import {DOCUMENT_SEND_PERMISSIONS} from '../../../domain/documents/records';
import {Button, DetailScreen, MissingRecordScreen} from '../../components';
import {formatRecordNumber} from '../../i18n/describe';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {usePermission} from '../../store/hooks';
import {EmailDialog} from './components/EmailDialog';
import {PdfPreview} from './components/PdfPreview';
import {useDocument, type CustomerDocument} from './hooks/useDocument';
import {usePdfFile} from './hooks/usePdfFile';

function DocumentViewer({document}: {document: CustomerDocument}) {
  const {t} = useTranslation();
  const {documentType, customer} = document;
  const canEmail = usePermission(DOCUMENT_SEND_PERMISSIONS[documentType]);
  const {sharePdf} = usePdfFile(document);
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  return (
    <DetailScreen
      title={t(`documents.types.${documentType}`)}
      subtitle={joinFacts(formatRecordNumber(t, document), customer?.name)}
      scroll={false}
      actions={
        <>
          {canEmail && (
            <Button
              needsConnection
              variant="outlined"
              icon="mail"
              label={t('documents.email')}
              onPress={() => setIsEmailOpen(true)}
            />
          )}
          <Button
            needsConnection
            icon="share"
            label={t('documents.share')}
            onPress={sharePdf}
          />
        </>
      }>
      <PdfPreview document={document} />
      {isEmailOpen && (
        <EmailDialog
          document={document}
          onDismiss={() => setIsEmailOpen(false)}
        />
      )}
    </DetailScreen>
  );
}

export function DocumentViewerScreen({route}: ScreenProps<'DocumentViewer'>) {
  const {data: document, isLoading} = useDocument(route.params);
  return document ? (
    <DocumentViewer key={document.documentId} document={document} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
