import {sql} from 'kysely';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';

type Content = Uint8Array | string;

/** A test server whose customers and map are empty at the start of each test. */
export function setUpImportServer() {
  const server = setUpTestServer();
  beforeEach(() =>
    server.context.pool.query(`
      delete from invoices; delete from ftth; delete from services;
      delete from customers; delete from map_features; delete from audit_entries;
      update company set language = 'en', number_locale = 'en-US', time_zone = 'UTC'`),
  );
  return {
    server,
    importCustomers: (content: Content, fields = {}) =>
      server.owner.upload('/imports/customers', fields, content),
    previewCustomers: async (content: Content, fields = {}) =>
      (
        await server.owner.upload(
          '/imports/customers?dryRun=true',
          fields,
          content,
        )
      ).body,
    importMap: (content: Content, fields = {}) =>
      server.owner.upload('/imports/map', fields, content),
    listCustomers: () =>
      server.context.records.select('customers', {orderBy: sql`name, phone`}),
    listServices: () =>
      server.context.records.select('services', {orderBy: sql`plan`}),
    listFeatures: () =>
      server.context.records.select('map-features', {orderBy: sql`lat, kind`}),
  };
}
