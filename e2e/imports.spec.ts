import type {Page} from '@playwright/test';
import {
  buildFolder,
  buildKml,
  buildPoint,
  buildWorkbook,
  CABLE_PLACEMARK,
} from '../server/imports/__tests__/importFiles';
import {chooseFile, downloadFile, getButton} from './support/controls';
import {expect, test} from './support/test';

async function uploadFile(page: Page, name: string, content: Buffer | string) {
  await chooseFile(page, /^Choose (another )?file/, {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function selectOption(
  page: Page,
  selectName: string,
  optionName: string,
) {
  await page.getByRole('button', {name: selectName}).click();
  await page.getByRole('radio', {name: optionName, exact: true}).click();
}

test('an owner corrects a column, leaves out a refused row and imports customers', async ({
  page,
  signIn,
}) => {
  const workbook = buildWorkbook({
    Clientes: [
      ['Clientes de março'],
      ['Nome', 'CPF', 'Zap', 'Plano', 'E-mail'],
      ['Aarão Conceição', '012.345.678-90', '555-7001', 'Fibra 300'],
      ['Aarão Conceição', '01234567890', '', 'Fibra 600'],
      ['Zélia Prado', '987.654.321-00', '555-7002', 'Fibra 300', 'zelia@'],
    ],
  });
  await signIn('owner');
  await page.goto('admin/import-customers');
  await uploadFile(page, 'rede.kml', buildKml());
  await expect(page.getByText('This is not a spreadsheet')).toBeVisible();

  await uploadFile(page, 'clientes.xlsx', workbook);
  const rows = page.getByRole('group', {name: 'Rows'});
  await expect(rows).toContainText('Row 5');
  await expect(rows).toContainText('E-mail “zelia@”');
  await expect(
    page.getByText('Columns that are not imported: Zap'),
  ).toBeVisible();
  await selectOption(page, 'Zap: Do not import', 'Phone');
  await page.getByRole('radio', {name: 'New 2'}).click();
  await expect(rows).toContainText('012.345.678-90 · 555-7001 · Fibra 300');
  await page.getByRole('button', {name: 'Import', exact: true}).click();
  await page.getByRole('button', {name: 'Import the rest'}).click();

  const result = page.getByRole('group', {name: 'Import complete'});
  await expect(result).toContainText(/Customers\s*1 new/);
  await expect(result).toContainText(/Services\s*2 new/);
  await expect(result).toContainText('1 refused entry was left out');
  await page.getByRole('button', {name: 'View customers'}).click();
  await expect(
    page.getByRole('button', {name: /Aarão Conceição/}),
  ).toBeVisible();
});

test('an owner maps a folder to splitter boxes and imports the network', async ({
  page,
  signIn,
  server,
}) => {
  const kml = buildKml(
    buildFolder('Postes', buildPoint('', 10, 20)),
    buildFolder('Rede nova', buildPoint('Z-17', 10.001, 20), CABLE_PLACEMARK),
  );
  await signIn('owner');
  await page.goto('admin/import-network');

  await uploadFile(page, 'rede.kml', kml);
  await selectOption(page, 'Rede nova:', 'Splitter boxes');
  await selectOption(page, 'Ports per box: 16', '8');
  await page.getByRole('radio', {name: 'Skipped 1'}).click();
  await expect(page.getByRole('group', {name: 'Places'})).toContainText(
    'Feeder',
  );
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await expect(
    page.getByRole('group', {name: 'Import complete'}),
  ).toContainText(/Poles\s*1 new/);
  expect(
    await server.context.records.find('map-features', 'kind', 'cto'),
  ).toContainEqual(
    expect.objectContaining({label: 'Z-17', lat: 10.001, lng: 20, ports: 8}),
  );
});

test('an owner exports customers and invoices as CSV', async ({
  page,
  signIn,
}) => {
  async function downloadExport(buttonName: string) {
    return String(await downloadFile(getButton(page, buttonName)));
  }
  await signIn('owner');
  await page.goto('admin/export');

  expect(await downloadExport('Export customers')).toMatch(
    /^"Camila Núñez".*"c\.nunez"/m,
  );
  expect(await downloadExport('Export invoices')).toMatch(
    /^\d+,"Camila Núñez"/m,
  );
});
