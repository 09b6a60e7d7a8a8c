import type {Duplex} from 'node:stream';
import {huaweiDialect} from './huawei/huaweiDialect';
import {HuaweiDriver} from './huawei/HuaweiDriver';
import type {OltDriver, ProvisioningSettings} from './OltDriver';
import {ShellSession} from './ssh/ShellSession';
import {openSshConnection, type SshSettings} from './ssh/sshConnection';
import {createZteDialect} from './zte/zteDialect';
import {ZteDriver} from './zte/ZteDriver';

export interface OltSettings extends SshSettings, ProvisioningSettings {
  vendor: 'huawei' | 'zte';
}

export interface OltConnection {
  driver: OltDriver;
  hostKeyFingerprint: string;
  close(): void;
}

function createDriver(
  stream: Duplex,
  settings: OltSettings,
  signal: AbortSignal,
): Promise<OltDriver> {
  switch (settings.vendor) {
    case 'huawei':
      return HuaweiDriver.create(
        new ShellSession(stream, huaweiDialect, signal),
        settings,
      );
    case 'zte':
      return ZteDriver.create(
        new ShellSession(stream, createZteDialect(settings.password), signal),
        settings,
      );
  }
}

/** Logs in to an OLT. When `signal` aborts, the pending call fails with `olt_timeout`. */
export async function connectToOlt(
  settings: OltSettings,
  signal: AbortSignal,
): Promise<OltConnection> {
  const {stream, ...connection} = await openSshConnection(settings, signal);
  try {
    return {
      ...connection,
      driver: await createDriver(stream, settings, signal),
    };
  } catch (error) {
    connection.close();
    throw error;
  }
}
