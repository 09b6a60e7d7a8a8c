/**
 * The provisioning procedure. It reads the OLT before each write and after
 * it, and writes only what is missing, so it can be repeated after an
 * interruption at any command and still leaves one ONU with one service port.
 */
import {createHash} from 'node:crypto';
import type {ProvisionStep} from '../../domain/ftth/records';
import type {AuthorizedOnu, OltDriver, UnauthorizedOnu} from './oltDriver';
import {assertReply, OltError} from './oltError';

export interface ProvisionOrder {
  serviceId: string;
  /** The ONU to bring into service. Null only removes `replacedSerial`. */
  onu: {serial: string; vlan: number; gemIndex: number} | null;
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

/**
 * An ONU that was authorized outside Lastspan is accepted if it already
 * carries `vlan`, and is never reconfigured. One with neither a description
 * nor a service port serves nobody: an interrupted attempt leaves it so.
 */
async function assertProvisionable(
  driver: OltDriver,
  onu: AuthorizedOnu,
  {label, vlan}: {label: string; vlan: number},
): Promise<void> {
  if (onu.description === label) {
    return;
  }
  if (hasOwnerLabel(onu)) {
    throw new OltError('onu_owned_by_other_service', onu.serial);
  }
  const servicePorts = await driver.listServicePorts(onu);
  const isUnconfigured = onu.description === null && servicePorts.length === 0;
  if (!isUnconfigured && !servicePorts.some(port => port.vlan === vlan)) {
    throw new OltError(
      'onu_configured_externally',
      `${onu.ponPort}:${onu.onuId} ${onu.description ?? ''}`.trim(),
    );
  }
}

async function findUnauthorizedOnu(
  driver: OltDriver,
  serial: string,
): Promise<UnauthorizedOnu> {
  const unauthorizedOnus = await driver.listUnauthorizedOnus();
  const onu = unauthorizedOnus.find(candidate => candidate.serial === serial);
  if (!onu) {
    throw new OltError('onu_not_detected', serial);
  }
  return onu;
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
    await driver.removeOnu(onu);
    assertReply((await driver.findOnu(serial)) === null, 'ONU after removal');
  }
}

async function authorizeOnu(
  driver: OltDriver,
  unauthorizedOnu: UnauthorizedOnu,
  label: string,
): Promise<AuthorizedOnu> {
  await driver.authorizeOnu(unauthorizedOnu, label);
  const onu = await driver.findOnu(unauthorizedOnu.serial);
  assertReply(onu, 'ONU after authorization');
  return onu;
}

async function configureVlan(
  driver: OltDriver,
  onu: AuthorizedOnu,
  {vlan, gemIndex, label}: {vlan: number; gemIndex: number; label: string},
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
    const target = {...order.onu, label};
    await reportStep('find_onu');
    const existingOnu = await driver.findOnu(target.serial);
    if (existingOnu) {
      await assertProvisionable(driver, existingOnu, target);
    }
    const detectedOnu =
      existingOnu ?? (await findUnauthorizedOnu(driver, target.serial));
    // The old ONU stays in service until the new one is known to be usable.
    await removeReplacedOnu();
    await reportStep('authorize_onu');
    const onu =
      'onuId' in detectedOnu
        ? detectedOnu
        : await authorizeOnu(driver, detectedOnu, label);
    await reportStep('configure_vlan');
    await configureVlan(driver, onu, target);
  } else {
    await removeReplacedOnu();
  }
  await reportStep('save_configuration');
  await driver.saveConfiguration();
}
