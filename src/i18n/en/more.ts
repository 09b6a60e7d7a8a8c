export const more = {
  routes: {
    Stock: 'Stock',
    Routes: 'Routes',
    Feasibilities: 'Feasibility',
    Invoices: 'Invoices',
    Notifications: 'Notifications',
    NotificationSettings: 'Notification settings',
    Admin: 'Administration',
    AuditLog: 'Audit log',
    Sync: 'Pending and conflicts',
  },
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need a connection and a new code to sign in again.',
  signOutUnsynced_one:
    '{{count}} change has not reached the server. It stays on this device until you sign in here again.',
  signOutUnsynced_other:
    '{{count}} changes have not reached the server. They stay on this device until you sign in here again.',
};
