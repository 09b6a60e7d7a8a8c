import {accept} from '../../domain/core/result';
import {
  exportCustomers,
  exportInvoices,
  getImportProgress,
  importCustomers,
  importMap,
} from '../../domain/imports/endpoints';
import {planCustomerImport} from '../imports/customers/planCustomerImport';
import {readTable} from '../imports/customers/readTable';
import {writeCustomersCsv} from '../imports/exports/writeCustomersCsv';
import {writeInvoicesCsv} from '../imports/exports/writeInvoicesCsv';
import {planMapImport} from '../imports/network/planMapImport';
import {readPlacemarks} from '../imports/network/readPlacemarks';
import {readProgress} from '../imports/progress';
import {runImport} from '../imports/runImport';
import type {UploadedFile} from '../middleware/readRequest';
import type {AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

function getContent(file: UploadedFile | undefined): Buffer {
  if (!file) {
    throw new Error(
      'file is undefined: the endpoint must declare maxFileBytes',
    );
  }
  return file.content;
}

export const importsModule: AreaModule = {
  handlers: [
    implementEndpoint(importCustomers, ({context, actor, input, file}) =>
      runImport(context, {
        origin: {action: importCustomers.name, operatorId: actor.operatorId},
        options: input,
        readFile: () => readTable(getContent(file), input),
        planImport: planCustomerImport,
      }),
    ),
    implementEndpoint(importMap, ({context, actor, input, file}) =>
      runImport(context, {
        origin: {action: importMap.name, operatorId: actor.operatorId},
        options: input,
        readFile: () => readPlacemarks(getContent(file), input.mapping),
        planImport: (placemarks, records, onProgress) =>
          planMapImport(placemarks, input, records, onProgress),
      }),
    ),
    implementEndpoint(getImportProgress, async ({context, input}) =>
      accept({progress: await readProgress(context.database, input.id)}),
    ),
    implementEndpoint(exportCustomers, async ({context}) =>
      accept({
        content: await writeCustomersCsv(context),
        fileName: 'customers.csv',
      }),
    ),
    implementEndpoint(exportInvoices, async ({context}) =>
      accept({
        content: await writeInvoicesCsv(context),
        fileName: 'invoices.csv',
      }),
    ),
  ],
};
