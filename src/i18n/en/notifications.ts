export const notifications = {
  title: 'Notifications',
  channelName: 'Tickets and requests',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  empty: 'No notifications',
  emptyHint:
    'Assignments, changes to your tickets and new feasibility requests appear here.',
  summaryTitle: '{{total}} new notifications',
  summaryBody: 'Open the inbox to see them.',
  headlines: {
    assigned: {
      ticket: 'Ticket assigned to you',
      feasibility: 'Request assigned to you',
    },
    reassigned: {
      ticket: 'Your ticket was reassigned',
      feasibility: 'Your request was reassigned',
    },
    state_changed: {
      ticket: 'Ticket: {{state}}',
      feasibility: 'Request: {{state}}',
    },
    feasibility_created: 'New feasibility request',
  },
  settings: {
    title: 'Notification settings',
    section: 'Notify me about',
    assigned: 'Assignments',
    reassigned: 'Reassignments',
    state_changed: 'State changes',
    feasibility_created: 'New feasibility requests',
    hints: {
      assigned: 'A ticket or request is given to you',
      reassigned: 'Your work passes to someone else',
      state_changed: 'Someone changes your work, or finishes what you opened',
      feasibility_created: 'An address needs a survey',
    },
    footnote:
      'These settings apply to this device. Notifications arrive while Lastspan is open, and the inbox always lists all of them.',
    blocked: 'This device does not allow Lastspan to show notifications.',
    allow: 'Allow notifications',
    browserHint:
      'Allow notifications in the site settings, beside the address bar.',
  },
  writes: {
    markNotificationRead: 'Notification read',
  },
};
