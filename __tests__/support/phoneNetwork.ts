import {setConnected} from '@react-native-community/netinfo';
import {handleRequest} from 'react-native-blob-util';

/** The release accepts only https, so this origin is mapped to the local server. */
export const SERVER_ORIGIN = 'https://isp.example';

let isOnline = true;

export function setOnline(nextIsOnline: boolean) {
  isOnline = nextIsOnline;
  setConnected(isOnline);
}

/** Performs the request that react-native-blob-util would send. */
async function performTransfer({method, url, headers, parts}) {
  const form = parts && new FormData();
  for (const {name, data, filename, type} of parts ?? []) {
    form.append(name, filename ? new File([data], filename, {type}) : data);
  }
  const requestHeaders = new Headers(headers);
  requestHeaders.delete('Content-Type'); // fetch sets it, with the boundary.
  const response = await fetch(url, {
    method,
    headers: requestHeaders,
    body: form,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  };
}

export function routePhoneRequests(serverUrl: string) {
  const nodeFetch = global.fetch;
  global.fetch = async (input, options) => {
    const request = new Request(input, options);
    if (!isOnline && request.url.startsWith(SERVER_ORIGIN)) {
      throw new TypeError('Network request failed');
    }
    return nodeFetch(request.url.replace(SERVER_ORIGIN, serverUrl), request);
  };
  handleRequest.mockImplementation(performTransfer);
}
