import '../../../web/disableZodJit';
import {createBrowserDevice} from '../../../src/device/browser/createBrowserDevice';
import {loadStoredBlob} from '../../../src/device/browser/fileStore';
import {renderApp} from '../../../web/renderApp';
import {addStandIns} from '../../addStandIns';
import {generateProvider} from '../../demo/generateProvider';
import {createMemoryApi} from '../../memoryApi/createMemoryApi';
import {injectFaults} from '../../memoryApi/injectFaults';
import {MemoryServer} from '../../memoryApi/MemoryServer';
import {chooseFault, listLogins, showSignInCode} from './demoPanel';

async function readDataUrl(fileName: string): Promise<string | null> {
  const blob = await loadStoredBlob(fileName);
  if (!blob) {
    return null;
  }
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result as string | null);
    reader.readAsDataURL(blob);
  });
}

const server = new MemoryServer({
  records: generateProvider({customerCount: 300}).records,
  onChallenge: showSignInCode,
});
const device = createBrowserDevice({googleMapsApiKey: null});
const api = injectFaults(createMemoryApi(server, readDataUrl), chooseFault);
listLogins();
renderApp(addStandIns(device), api);
