import Share from 'react-native-share';
import type {ShareOutcome} from '../Device';
import type {TemporaryFile} from '../FileStore';

/** The file is kept afterwards, because the receiving app may read it later. */
export async function shareFile(file: TemporaryFile): Promise<ShareOutcome> {
  try {
    const {success} = await Share.open({
      url: file.uri,
      type: file.mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  } catch {
    return 'failed';
  }
}
