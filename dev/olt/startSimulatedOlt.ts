import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import {Server, type Connection, type ServerChannel} from 'ssh2';
import type {OltSettings} from '../../server/olt/connectToOlt';
import {createHuaweiCli} from './huaweiCli';
import {SimulatedPlant} from './SimulatedPlant';
import {serveTerminal, type TerminalBehavior} from './simulatedTerminal';
import {createZteCli} from './zteCli';

const HOST = '127.0.0.1';
const USERNAME = 'lastspan';
const PASSWORD = 'simulated-olt-password';

export interface SimulatedOltOptions {
  vendor: OltSettings['vendor'];
  /** Offers only the algorithms of old firmware. */
  legacyAlgorithms?: boolean;
  behavior?: Partial<TerminalBehavior>;
}

export interface SimulatedOlt {
  /** Settings with which the real drivers reach this simulator. */
  settings: OltSettings;
  plant: SimulatedPlant;
  behavior: TerminalBehavior;
  /** Every command line received, in order. */
  commandLog: string[];
  stop(): Promise<void>;
}

function generateHostKey(): string {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'prime256v1'});
  return privateKey.export({type: 'sec1', format: 'pem'}).toString();
}

/** Starts an SSH server on a free loopback port that behaves like an OLT. */
export async function startSimulatedOlt({
  vendor,
  legacyAlgorithms = false,
  behavior: behaviorOverrides,
}: SimulatedOltOptions): Promise<SimulatedOlt> {
  const plant = new SimulatedPlant(vendor === 'huawei' ? 0 : 1);
  const behavior: TerminalBehavior = {
    replyDelayMs: 0,
    chunkLength: 1024,
    pageLineCount: 20,
    sessionLimit: Infinity,
    findFault: () => null,
    ...behaviorOverrides,
  };
  const commandLog: string[] = [];
  const sockets = new Set<Socket>();
  let sessionCount = 0;

  async function serveShell(stream: ServerChannel) {
    const cli =
      vendor === 'huawei'
        ? createHuaweiCli(plant)
        : createZteCli(plant, PASSWORD);
    if (sessionCount >= behavior.sessionLimit) {
      stream.write(`${cli.sessionLimitMessage}\r\n`);
      return;
    }
    sessionCount += 1;
    try {
      await serveTerminal(stream, cli, behavior, commandLog);
    } finally {
      sessionCount -= 1;
    }
  }

  function serveConnection(connection: Connection) {
    const disconnect = () => connection.end();
    connection
      .on('error', disconnect)
      .on('authentication', context =>
        context.method === 'password' &&
        context.username === USERNAME &&
        context.password === PASSWORD
          ? context.accept()
          : context.reject(['password']),
      )
      .on('session', acceptSession =>
        acceptSession()
          .on('pty', acceptPty => acceptPty())
          .on('shell', acceptShell =>
            serveShell(acceptShell()).then(disconnect, disconnect),
          ),
      );
  }

  const sshServer = new Server(
    {
      hostKeys: [generateHostKey()],
      algorithms: legacyAlgorithms
        ? {kex: ['diffie-hellman-group14-sha1'], cipher: ['aes128-cbc']}
        : undefined,
    },
    serveConnection,
  );
  const tcpServer = createServer({noDelay: true}, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    sshServer.injectSocket(socket);
  });
  await once(tcpServer.listen(0, HOST), 'listening');

  return {
    settings: {
      vendor,
      host: HOST,
      port: (tcpServer.address() as AddressInfo).port,
      username: USERNAME,
      password: PASSWORD,
      legacyAlgorithms,
      hostKeyFingerprint: null,
      lineProfile: 'FTTH-1G',
      serviceProfile: 'BRIDGE',
      gemIndex: 1,
      userVlan: null,
    },
    plant,
    behavior,
    commandLog,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => tcpServer.close(resolve));
    },
  };
}
