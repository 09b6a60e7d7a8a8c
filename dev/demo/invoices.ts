import {format} from 'date-fns/format';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {toZonedTime} from 'date-fns-tz';
import type {Customer} from '../../domain/customers/records';
import {PLAN_PRICES} from './customers';
import {getItemAt, type DemoContext} from './DemoContext';

const DUE_DAYS = ['05', '10', '15', '20', '25'];

/** Suspended customers owe two months; Camila Núñez always owes the current one. */
function pickIsPaid(
  demo: DemoContext,
  customer: Customer,
  monthsAgo: number,
  isPastDue: boolean,
): boolean {
  if (customer.status === 'suspended') {
    return monthsAgo > 2;
  }
  if (monthsAgo > 0) {
    return true;
  }
  return (
    customer.name !== 'Camila Núñez' && demo.pickBoolean(isPastDue ? 75 : 45)
  );
}

function generateMonthlyInvoices(demo: DemoContext, monthsAgo: number): void {
  const month = subMonths(
    startOfMonth(toZonedTime(demo.now, demo.timeZone)),
    monthsAgo,
  );
  const monthPrefix = format(month, 'yyyy-MM');
  const monthName = format(month, 'MMMM yyyy');
  const getPastInstant = (date: string) => {
    const instant = `${date}T12:00:00.000Z`;
    return instant < demo.now ? instant : demo.now;
  };

  demo.list('services').forEach((service, index) => {
    const isBilled =
      service.status === 'active' ||
      (service.status === 'suspended' && monthsAgo > 0);
    if (!isBilled) {
      return;
    }
    const customer = getItemAt(demo.list('customers'), index);
    const dueDate = `${monthPrefix}-${getItemAt(
      DUE_DAYS,
      index % DUE_DAYS.length,
    )}`;
    const paid = pickIsPaid(demo, customer, monthsAgo, dueDate < demo.now);
    const paidAt = paid ? getPastInstant(dueDate) : null;
    demo.add('invoices', {
      number: 1001 + demo.list('invoices').length,
      customerId: customer.id,
      amount: PLAN_PRICES[service.plan] ?? 0,
      dueDate,
      description: `${service.plan}, ${monthName}`,
      paid,
      paidAt,
      paymentMethod: paid
        ? demo.pickItem(['transfer', 'transfer', 'card', 'cash'])
        : null,
      paymentReference: null,
      voided: false,
      reversalReason: null,
      createdAt: getPastInstant(`${monthPrefix}-01`),
      finishedAt: paidAt,
    });
  });
}

/** Bills each service for the last `monthCount` months, the current one included. */
export function generateInvoices(demo: DemoContext, monthCount: number): void {
  for (let monthsAgo = monthCount - 1; monthsAgo >= 0; monthsAgo--) {
    generateMonthlyInvoices(demo, monthsAgo);
  }
}
