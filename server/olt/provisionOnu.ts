/**
 * The provisioning procedure. It reads the OLT before each write and after
 * it, and writes only what is missing, so it can be repeated after an
 * interruption at any command and still leaves one ONU with one service port.
 */
import {createHash} from 'node:crypto';
import type {ProvisionStep} from '../../domain/ftth/records';
import type {AuthorizedOnu, OltDriver, UnauthorizedOnu} from './OltDriver';
import {assertReply, OltError} from './OltError';

interface TargetOnu {
  serial: string;
  vlan: number;
  gemIndex: number;
  /** Whether the records already list this ONU as provisioned for the service. */
  isOnRecord: boolean;
}

export interface ProvisionOrder {
  serviceId: string;
  /** The ONU to bring into service. Null only removes `replacedSerial`. */
  onu: TargetOnu | null;
  /** The service's previous ONU, whose removal an operator has confirmed. */
  replacedSerial: string | null;
  /** Whether another service's FTTH data now names `replacedSerial`. */
  isReplacedOnuReassigned?: boolean;
}

const OWNER_LABEL = /^lastspan-[0-9a-f]{12}$/;

/** Returns the description that marks an ONU on the OLT as owned by `serviceId`. */
export function formatOwnerLabel(serviceId: string): string {
  const digest = createHash('sha256').update(serviceId).digest('hex');
  return `lastspan-${digest.slice(0, 12)}`;
}

function hasOwnerLabel(onu: AuthorizedOnu): boolean {
  return OWNER_LABEL.test(onu.description ?? '');
}

/** An interrupted attempt can leave an ONU with neither a description nor a service port. */
async function isManagedOnu(
  driver: OltDriver,
  onu: AuthorizedOnu,
  label: string,
): Promise<boolean> {
  if (onu.description !== null) {
    return onu.description === label;
  }
  return (await driver.listServicePorts(onu)).length === 0;
}

async function findUnauthorizedOnu(driver: OltDriver, serial: string) {
  const unauthorizedOnus = await driver.listUnauthorizedOnus();
  return unauthorizedOnus.find(onu => onu.serial === serial);
}

/** Returns the ONU's authorization if it can be kept, or else where it awaits one. Writes nothing. */
async function locateOnu(
  driver: OltDriver,
  {serial, vlan, isOnRecord}: TargetOnu,
  label: string,
): Promise<AuthorizedOnu | UnauthorizedOnu> {
  const onu = await driver.findOnu(serial);
  // An ONU moved to another PON port is offline on one and unauthorized on the other.
  const unauthorizedOnu =
    onu?.onuState === 'online'
      ? undefined
      : await findUnauthorizedOnu(driver, serial);
  if (!onu) {
    if (!unauthorizedOnu) {
      throw new OltError('onu_not_detected', serial);
    }
    return unauthorizedOnu;
  }
  if (await isManagedOnu(driver, onu, label)) {
    return unauthorizedOnu ?? onu;
  }
  if (hasOwnerLabel(onu)) {
    throw new OltError('onu_owned_by_other_service', serial);
  }
  // An ONU that was set up outside Lastspan is accepted only if it needs no change.
  const servicePorts = await driver.listServicePorts(onu);
  if (
    isOnRecord &&
    !unauthorizedOnu &&
    servicePorts.some(port => port.vlan === vlan)
  ) {
    return onu;
  }
  throw new OltError(
    'onu_configured_externally',
    `${onu.ponPort}:${onu.onuId} ${onu.description ?? ''}`.trim(),
  );
}

async function removeOnu(driver: OltDriver, onu: AuthorizedOnu) {
  await driver.removeOnu(onu);
  assertReply((await driver.findOnu(onu.serial)) === null, 'ONU after removal');
}

/** Leaves the ONU in place if it has since passed to another service. */
async function removeOwnOnu(
  driver: OltDriver,
  serial: string,
  order: ProvisionOrder,
) {
  const onu = await driver.findOnu(serial);
  if (!onu) {
    return;
  }
  const isOwnOnu = hasOwnerLabel(onu)
    ? onu.description === formatOwnerLabel(order.serviceId)
    : !order.isReplacedOnuReassigned;
  if (isOwnOnu) {
    await removeOnu(driver, onu);
  }
}

async function authorizeOnu(
  driver: OltDriver,
  unauthorizedOnu: UnauthorizedOnu,
  label: string,
): Promise<AuthorizedOnu> {
  const onuOnOtherPort = await driver.findOnu(unauthorizedOnu.serial);
  if (onuOnOtherPort && (await isManagedOnu(driver, onuOnOtherPort, label))) {
    await removeOnu(driver, onuOnOtherPort);
  }
  await driver.authorizeOnu(unauthorizedOnu, label);
  const onu = await driver.findOnu(unauthorizedOnu.serial);
  assertReply(onu, 'ONU after authorization');
  return onu;
}

async function configureVlan(
  driver: OltDriver,
  onu: AuthorizedOnu,
  {vlan, gemIndex}: TargetOnu,
  label: string,
): Promise<void> {
  const servicePorts = await driver.listServicePorts(onu);
  if (servicePorts.some(port => port.vlan === vlan)) {
    return;
  }
  // Service ports on other GEM indexes carry other services, such as voice.
  for (const port of servicePorts) {
    if (port.gemIndex === gemIndex) {
      await driver.removeServicePort(onu, port);
    }
  }
  await driver.addServicePort(onu, vlan, label);
  const configuredPorts = (await driver.listServicePorts(onu)).filter(
    port => port.gemIndex === gemIndex,
  );
  assertReply(
    configuredPorts.length === 1 && configuredPorts[0]?.vlan === vlan,
    'service port after creation',
  );
}

/** Carries out `order`. `reportStep` is awaited before each step starts. */
export async function provisionOnu(
  driver: OltDriver,
  order: ProvisionOrder,
  reportStep: (step: ProvisionStep) => Promise<void>,
): Promise<void> {
  const label = formatOwnerLabel(order.serviceId);

  async function removeReplacedOnu() {
    if (order.replacedSerial) {
      await reportStep('remove_old_onu');
      await removeOwnOnu(driver, order.replacedSerial, order);
    }
  }

  if (order.onu) {
    await reportStep('find_onu');
    const detectedOnu = await locateOnu(driver, order.onu, label);
    // The old ONU stays in service until the new one is known to be usable.
    await removeReplacedOnu();
    await reportStep('authorize_onu');
    const onu =
      'onuId' in detectedOnu
        ? detectedOnu
        : await authorizeOnu(driver, detectedOnu, label);
    await reportStep('configure_vlan');
    await configureVlan(driver, onu, order.onu, label);
  } else {
    await removeReplacedOnu();
  }
  await reportStep('save_configuration');
  await driver.saveConfiguration();
}
