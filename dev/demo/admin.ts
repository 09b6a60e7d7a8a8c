import {COMPANY_ID} from '../../domain/admin/records';
import {deriveId} from '../../domain/core/ids';
import {DEFAULT_GROUP_PERMISSIONS} from '../../domain/core/permissions';
import type {DemoContext} from './DemoContext';
import {DEMO_LOGINS, type DemoRole} from './logins';

const CONTRACT_TEXT = [
  '1. Service. Valley Fibre supplies internet access at the address and on the plan named in this contract.',
  '2. Payment. The plan is billed monthly. The service may be suspended when an invoice is 30 days overdue.',
  '3. Equipment. Loaned equipment remains the property of Valley Fibre and is returned when the service ends.',
  '4. Access. The customer lets our technicians reach the equipment at an agreed time.',
  '5. Cancellation. Either party may end this contract with 30 days of notice, at no charge.',
].join('\n\n');

export function getDemoOperatorId(role: DemoRole): string {
  return deriveId('demo-operator', role);
}

export function generateCompany(demo: DemoContext): void {
  demo.add('company', {
    id: COMPANY_ID,
    name: 'Valley Fibre',
    address: '12 Market Square, Riverton',
    logoKey: null,
    currency: 'USD',
    timeZone: demo.timeZone,
    language: 'en',
    numberLocale: 'en-US',
    paymentInstructions:
      'Pay by bank transfer to Riverton Savings, account 0042-118860, quoting the invoice number, or in cash at our office.',
    contractText: CONTRACT_TEXT,
  });
  for (const [name, perms] of Object.entries(DEFAULT_GROUP_PERMISSIONS)) {
    demo.add('permission-groups', {
      id: deriveId('demo-group', name),
      name,
      perms,
    });
  }
  for (const name of ['Warehouse', 'Van 1', 'Van 2']) {
    demo.add('stock-groups', {id: deriveId('demo-stock-group', name), name});
  }
  for (const [role, {name, email, group, stockGroup}] of Object.entries(
    DEMO_LOGINS,
  )) {
    demo.add('operators', {
      id: getDemoOperatorId(role as DemoRole),
      name,
      email,
      groupId: deriveId('demo-group', group),
      stockGroupId: deriveId('demo-stock-group', stockGroup),
      active: true,
    });
  }
}
