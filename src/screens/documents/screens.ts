import type {AreaScreens} from '../../navigation/AreaScreens';

export type DocumentsParams = {
  DocumentViewer: {documentType: string; documentId: string};
};

export const documentsScreens: AreaScreens<DocumentsParams> = {
  routes: {},
};
