import {createHash} from 'node:crypto';
import type {Duplex} from 'node:stream';
import {Client, type Algorithms, type ClientErrorExtensions} from 'ssh2';
import {OltError} from '../OltError';

export interface SshSettings {
  host: string;
  port: number;
  username: string;
  password: string;
  legacyAlgorithms: boolean;
  /** The pinned host key. Null accepts the key that the OLT presents. */
  hostKeyFingerprint: string | null;
}

export interface SshConnection {
  stream: Duplex;
  hostKeyFingerprint: string;
  close(): void;
}

const HANDSHAKE_TIMEOUT_MS = 8000;
const TERMINAL = {term: 'vt100', cols: 512, rows: 512};

function appendAlgorithms<Name extends string>(...append: Name[]) {
  return {append, prepend: [], remove: []};
}

const LEGACY_ALGORITHMS: Algorithms = {
  kex: appendAlgorithms(
    'diffie-hellman-group14-sha1',
    'diffie-hellman-group-exchange-sha1',
    'diffie-hellman-group1-sha1',
  ),
  serverHostKey: appendAlgorithms('ssh-dss'),
  cipher: appendAlgorithms('aes256-cbc', 'aes128-cbc', '3des-cbc'),
  hmac: appendAlgorithms('hmac-sha1-96', 'hmac-md5'),
};

/** Formats a host key as `ssh-keygen -l` does. */
function formatFingerprint(hostKey: Buffer): string {
  const digest = createHash('sha256').update(hostKey).digest('base64');
  return `SHA256:${digest.replaceAll('=', '')}`;
}

function convertSshError(error: Error & ClientErrorExtensions): OltError {
  switch (error.level) {
    case 'client-authentication':
      return new OltError('olt_login_refused');
    case 'handshake':
      return new OltError('olt_algorithm_mismatch', error.message);
    default:
      return new OltError('olt_unreachable');
  }
}

/** Logs in and opens a shell. The password is sent only after the host key matches. */
export function openSshConnection(
  settings: SshSettings,
  signal: AbortSignal,
): Promise<SshConnection> {
  return new Promise((resolve, reject) => {
    const client = new Client();
    let hostKeyFingerprint = '';

    function rejectAndDisconnect(error: OltError) {
      reject(error);
      client.destroy();
    }

    function handleAbort() {
      rejectAndDisconnect(new OltError('olt_timeout'));
    }

    function verifyHostKey(hostKey: Buffer): boolean {
      hostKeyFingerprint = formatFingerprint(hostKey);
      const expectedFingerprint =
        settings.hostKeyFingerprint ?? hostKeyFingerprint;
      if (hostKeyFingerprint !== expectedFingerprint) {
        reject(new OltError('olt_host_key_changed', hostKeyFingerprint));
      }
      return hostKeyFingerprint === expectedFingerprint;
    }

    function openShell() {
      client.shell(TERMINAL, (error, stream) => {
        if (error) {
          rejectAndDisconnect(convertSshError(error));
        } else {
          resolve({stream, hostKeyFingerprint, close: () => client.end()});
        }
      });
    }

    if (signal.aborted) {
      handleAbort();
      return;
    }
    signal.addEventListener('abort', handleAbort);
    client
      .on('ready', openShell)
      .on('error', error => rejectAndDisconnect(convertSshError(error)))
      .on('close', () => {
        signal.removeEventListener('abort', handleAbort);
        reject(new OltError('olt_unreachable'));
      })
      .connect({
        host: settings.host,
        port: settings.port,
        username: settings.username,
        password: settings.password,
        algorithms: settings.legacyAlgorithms ? LEGACY_ALGORITHMS : undefined,
        hostVerifier: verifyHostKey,
        readyTimeout: HANDSHAKE_TIMEOUT_MS,
      })
      // Nagle's algorithm would delay each short command by about 40 ms.
      .setNoDelay(true);
  });
}
