import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {decodeImage, encodeImage} from 'expo-image-manipulator';
import {files} from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {documentPicker} from '../documentPicker';
import {fileStore} from '../fileStore';
import {photoPicker} from '../photoPicker';
import {setPlatform} from './platformControls';

const createAssets = (count: number) =>
  Array.from({length: count}, (_, index) => ({
    uri: `file:///tmp/${index}.heic`,
  }));

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  setPlatform('android');
});

describe('photos', () => {
  test.each([
    ['landscape', [3200, 2400], [1600, 1200]],
    ['portrait', [2400, 3200], [1200, 1600]],
    ['small', [640, 480], [640, 480]],
  ])(
    'a %s photo is re-encoded within 1600 px',
    async (_name, input, output) => {
      decodeImage.mockReturnValueOnce({width: input[0], height: input[1]});
      await photoPicker.pick('camera', 10);
      expect(encodeImage).toHaveBeenCalledWith({
        width: output[0],
        height: output[1],
        format: 'jpeg',
        compress: 0.8,
      });
    },
  );

  test('a photo moves from the cache into the file store', async () => {
    const {fileNames} = await photoPicker.pick('camera', 10);
    expect(await fileStore.list()).toEqual(fileNames);
    expect(files.size).toBe(1);
  });

  test('a selection beyond maxCount is trimmed', async () => {
    launchImageLibrary.mockResolvedValueOnce({assets: createAssets(5)});
    expect((await photoPicker.pick('gallery', 2)).fileNames).toHaveLength(2);
  });

  test('a maxCount of 0 does not open an unlimited picker', async () => {
    expect(await photoPicker.pick('gallery', 0)).toEqual({kind: 'cancelled'});
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test('a corrupt image does not discard the others', async () => {
    launchImageLibrary.mockResolvedValueOnce({assets: createAssets(2)});
    decodeImage.mockImplementationOnce(() => {
      throw new Error('Could not decode');
    });
    expect(await photoPicker.pick('gallery', 10)).toEqual({
      kind: 'picked',
      fileNames: [expect.any(String)],
      failedCount: 1,
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ])('the response %j is %s', async (response, kind) => {
    launchCamera.mockResolvedValueOnce(response);
    expect(await photoPicker.pick('camera', 1)).toEqual({kind});
  });

  test('a double tap opens the camera once', async () => {
    await Promise.all([
      photoPicker.pick('camera', 1),
      photoPicker.pick('camera', 1),
    ]);
    expect(launchCamera).toHaveBeenCalledTimes(1);
  });

  test('iOS does not open a blocked camera', async () => {
    setPlatform('ios');
    request.mockResolvedValueOnce('blocked');
    expect(await photoPicker.pick('camera', 1)).toEqual({kind: 'denied'});
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('documents', () => {
  const document = {uri: 'content://docs/7', name: 'rede.kmz', type: null};

  test('a content URI is copied to a file that can be uploaded', async () => {
    const localUri = 'file:///data/cache/rede.kmz';
    files.set('/data/cache/rede.kmz', Buffer.from('zip'));
    pick.mockResolvedValueOnce([document]);
    keepLocalCopy.mockResolvedValueOnce([{status: 'success', localUri}]);
    expect(await documentPicker.pick(['kmz'])).toEqual({
      kind: 'picked',
      file: {
        uri: localUri,
        name: 'rede.kmz',
        mimeType: 'application/octet-stream',
        sizeBytes: 3,
      },
    });
  });

  test('a failed copy is a failure', async () => {
    pick.mockResolvedValueOnce([document]);
    keepLocalCopy.mockResolvedValueOnce([{status: 'error'}]);
    expect(await documentPicker.pick(['kmz'])).toEqual({kind: 'failed'});
  });

  test('a dismissed picker is not a failure', async () => {
    pick.mockRejectedValueOnce({code: errorCodes.OPERATION_CANCELED});
    expect(await documentPicker.pick(['csv'])).toEqual({kind: 'cancelled'});
  });
});
