export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  syncedAt: 'Synced {{time}}',
  lastSyncedAt: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  offline: 'Offline',
  offlineBanner: 'Offline. Your work is saved on this device.',
  firstSync: 'Downloading your records…',
  finished: 'Sync finished',
  newConflict:
    'Someone else changed the record first. Review your edit in Sync.',
  unsentRoutePoints: 'Recorded route points are waiting to be sent.',
  unreadable_one:
    '{{count}} saved change cannot be read by this version. It is kept; update the app.',
  unreadable_other:
    '{{count}} saved changes cannot be read by this version. They are kept; update the app.',
  pendingCount_one: '{{count}} pending change',
  pendingCount_other: '{{count}} pending changes',
  attentionCount_one: '{{count}} change needs attention',
  attentionCount_other: '{{count}} changes need attention',
  filterLabel: 'Changes to show',
  filters: {
    conflict: 'Conflicts {{total}}',
    pending: 'Pending {{total}}',
    error: 'Errors {{total}}',
  },
  statuses: {
    conflict: 'Conflict',
    pending: 'Pending',
    error: 'Error',
  },
  markers: {
    pending: 'Waiting to sync',
    conflict: "A change of yours conflicts with the server's copy",
    error: 'A change of yours could not be synced',
  },
  review: 'Review',
  empty: {
    conflict: {
      title: 'No conflicts',
      message:
        'If someone changes a record before your edit arrives, your edit waits here.',
    },
    pending: {
      title: 'Nothing to send',
      message:
        'Changes that you make offline wait here until you are connected.',
    },
    error: {
      title: 'No errors',
      message: 'A change that fails three times is kept here for you to retry.',
    },
  },
  conflictMessage:
    "This record changed on the server before your edit arrived. The server's copy was kept.",
  failedAttempts_one: '{{count}} failed attempt.',
  failedAttempts_other: '{{count}} failed attempts.',
  serverColumn: 'Server',
  localColumn: 'Yours',
  reapply: 'Reapply',
  reapplied: 'Your change was reapplied',
  discardTitle: 'Discard this change?',
  discardMessage: 'It will never reach the server. This cannot be undone.',
};
