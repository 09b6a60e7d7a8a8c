import BlobUtil, {files, handleRequest} from 'react-native-blob-util';
import Share from 'react-native-share';
import {createFileTransfer} from '../createFileTransfer';
import {fileStore} from '../fileStore';
import {shareFile} from '../shareFile';

const DATA_URL = `data:image/jpeg;base64,${btoa('jpeg bytes')}`;
const PDF_RESPONSE = {
  status: 200,
  headers: {'Content-Type': 'application/pdf'},
  body: '%PDF',
};
const request = {
  url: 'https://isp.test/file',
  headers: {Authorization: 'Bearer t'},
};
const transfer = createFileTransfer();

async function uploadPhoto(overrides = {}) {
  const file = {storedName: await fileStore.saveDataUrl(DATA_URL)};
  return transfer.upload({...request, fields: {}, file, ...overrides});
}

const downloadPdf = (fileName = 'invoice.pdf') =>
  transfer.download({...request, fileName});
const delay = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

beforeEach(() => {
  jest.useFakeTimers();
  files.clear();
  handleRequest.mockReset().mockResolvedValue({status: 201, body: '{}'});
});

describe('file store', () => {
  test('lists a saved file until it is removed', async () => {
    const fileName = await fileStore.saveDataUrl(DATA_URL);
    expect(await fileStore.list()).toEqual([fileName]);
    await fileStore.remove(fileName);
    expect(await fileStore.list()).toEqual([]);
    expect(await fileStore.getUri(fileName)).toBeNull();
  });

  test('finds a file after iOS moves the app container', async () => {
    const {fs} = BlobUtil;
    const fileName = await fileStore.saveDataUrl(DATA_URL);
    await fs.mv([...files.keys()][0], `/new uuid/attachments/${fileName}`);
    fs.dirs.DocumentDir = '/new uuid';
    expect(await fileStore.getUri(fileName)).toBe(
      `file:///new%20uuid/attachments/${fileName}`,
    );
  });
});

describe('upload', () => {
  test('sends string fields before the file and omits absent ones', async () => {
    await uploadPhoto({fields: {kind: 'photo', lat: 0, lng: undefined}});
    expect(handleRequest.mock.calls[0][0].parts).toMatchObject([
      {name: 'kind', data: 'photo'},
      {name: 'lat', data: '0'},
      {name: 'file', type: 'image/jpeg', data: Buffer.from('jpeg bytes')},
    ]);
  });

  test('decodes the URI of a picked file and sanitizes its name', async () => {
    files.set('/data/cache/my list.csv', Buffer.from('a,b'));
    const uri = 'file:///data/cache/my%20list.csv';
    await uploadPhoto({
      file: {uri, name: 'São "Paulo".csv', mimeType: 'text/csv'},
    });
    expect(handleRequest.mock.calls[0][0].parts).toMatchObject([
      {filename: 'Sao-Paulo-.csv', data: Buffer.from('a,b')},
    ]);
  });

  test('resolves an error status with its body', async () => {
    handleRequest.mockResolvedValue({status: 403, body: 'refused'});
    expect(await uploadPhoto()).toEqual({
      kind: 'response',
      status: 403,
      body: 'refused',
    });
  });

  test('never sends a missing file', async () => {
    expect(await uploadPhoto({file: {storedName: 'gone.jpg'}})).toEqual({
      kind: 'file_missing',
    });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('reports a connection failure', async () => {
    handleRequest.mockRejectedValue(new Error('any message'));
    expect(await uploadPhoto()).toEqual({kind: 'network_error'});
  });

  test('times out after 20 s without progress', async () => {
    handleRequest.mockReturnValue(new Promise(() => {}));
    const result = uploadPhoto();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toEqual({kind: 'timeout'});
  });

  test('continues beyond 20 s while it makes progress', async () => {
    handleRequest.mockImplementation(async ({reportProgress}) => {
      for (const sentBytes of [1, 2, 3, 4]) {
        await delay(15_000);
        reportProgress(sentBytes, 4);
      }
      return {status: 201, body: '{}'};
    });
    const result = uploadPhoto();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await result).toMatchObject({status: 201});
  });

  test('waits responseTimeoutMs after the last byte', async () => {
    handleRequest.mockImplementation(async ({reportProgress}) => {
      await delay(1);
      reportProgress(4, 4);
      await delay(50_000);
      return {status: 200, body: '{}'};
    });
    const result = uploadPhoto({responseTimeoutMs: 60_000});
    await jest.advanceTimersByTimeAsync(55_000);
    expect(await result).toMatchObject({status: 200});
  });
});

describe('download', () => {
  test('saves a cache file whose name needs no escaping', async () => {
    handleRequest.mockResolvedValue(PDF_RESPONSE);
    const {file} = await downloadPdf('Instalação #7/2.pdf');
    expect(file.uri).toMatch(
      /^file:\/\/\/data\/cache\/.+\/Instalacao-7-2\.pdf$/,
    );
    expect(file).toMatchObject({mimeType: 'application/pdf', sizeBytes: 4});
  });

  test.each([
    ['an error body', 403, 'application/problem+json'],
    ['a captive portal page', 200, 'text/html; charset=utf-8'],
  ])('does not keep %s as the file', async (_name, status, contentType) => {
    handleRequest.mockResolvedValue({
      status,
      headers: {'content-type': contentType},
      body: 'text',
    });
    expect(await downloadPdf()).toEqual({
      kind: 'response',
      status,
      body: 'text',
    });
    expect(files.size).toBe(0);
  });

  test('times out after 20 s without progress', async () => {
    handleRequest.mockReturnValue(new Promise(() => {}));
    const result = downloadPdf();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toEqual({kind: 'timeout'});
  });

  test('clearDownloads keeps the files that await upload', async () => {
    handleRequest.mockResolvedValue(PDF_RESPONSE);
    const fileName = await fileStore.saveDataUrl(DATA_URL);
    await downloadPdf();
    await transfer.clearDownloads();
    expect([...files.keys()]).toEqual([expect.stringContaining(fileName)]);
  });
});

describe('share', () => {
  const file = {
    uri: 'file:///data/cache/invoice.pdf',
    mimeType: 'application/pdf',
  };

  test('offers the file URI with its type', async () => {
    expect(await shareFile(file)).toBe('shared');
    expect(Share.open).toHaveBeenCalledWith({
      url: file.uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('a dismissed sheet is not a failure', async () => {
    Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
    expect(await shareFile(file)).toBe('cancelled');
  });
});
