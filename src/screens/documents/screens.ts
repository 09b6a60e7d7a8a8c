import type {DocumentReference} from '../../../domain/documents/records';
import type {AreaScreens} from '../../navigation/AreaScreens';
import {DocumentViewerScreen} from './DocumentViewerScreen';

export type DocumentsParams = {
  DocumentViewer: DocumentReference;
};

export const documentsScreens: AreaScreens<DocumentsParams> = {
  routes: {
    DocumentViewer: {
      component: DocumentViewerScreen,
      path: 'documents/:documentType/:documentId',
      permission: ['invoice.view', 'ticket.view'],
    },
  },
};
