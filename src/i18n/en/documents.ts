export const documents = {
  types: {
    invoice: 'Invoice',
    contract: 'Signed contract',
    visit_report: 'Visit report',
  },
  view: 'View PDF',
  share: 'Share PDF',
  email: 'E-mail',
  preparing: 'Preparing the PDF…',
  offline: 'The server makes this PDF. It opens here when you are back online.',
  noPreview: {
    title: 'This PDF cannot be shown here',
    message: 'Share it to open it in another app.',
  },
  shareFailed: 'The PDF could not be shared. Try again.',
  emailDialog: {
    title: 'Send by e-mail',
    hint: "The PDF is attached. The customer's saved address does not change.",
    send: 'Send',
    queued: 'Sending to {{to}}',
  },
  willRetry: 'Not sent yet. The server will try again. {{error}}',
  notSent: 'Not sent. Check the address and send it again. {{error}}',
  problems: {
    report_needs_closed_ticket:
      'The visit report is ready once the ticket is closed',
  },
  writes: {
    emailInvoice: 'Invoice e-mail',
    emailContract: 'Contract e-mail',
    emailVisitReport: 'Visit report e-mail',
  },
  fields: {
    emails: {
      to: 'E-mail address',
      state: 'State',
    },
  },
  values: {
    emails: {
      state: {
        waiting: 'Waiting',
        sent: 'Sent',
        failed: 'Failed',
      },
    },
  },
};
