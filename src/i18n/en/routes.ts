export const routes = {
  title: 'Routes',
  route: 'Route',
  routeCount_one: '{{total}} route',
  routeCount_other: '{{total}} routes',
  pointCount_one: '{{total}} point',
  pointCount_other: '{{total}} points',
  recording: 'Recording',
  inProgress: 'In progress',
  since: 'Since {{time}}',
  duration: 'Duration',
  distance: 'Distance',
  maxSpeed: 'Max speed',
  topSpeed: 'max {{speed}}',
  showWholeRoute: 'Show the whole route',
  pointsUnavailable: 'The points are on the server',
  unfinished:
    'This device is not recording this route. If no other is, end it at its last point.',
  endRoute: 'End route',
  empty: {
    title: 'No routes yet',
    own: 'Start recording before you set off.',
    others: 'Routes appear here once technicians record them.',
  },
  noPoints: {
    title: 'No points',
    message:
      'Points appear once the recording device has a position and has synced.',
  },
  markers: {
    first: 'First point',
    last: 'Last point',
    selected: 'Selected point',
  },
  recorder: {
    title: 'Record a route',
    hint: 'Saves your position and speed every 15 seconds or 50 metres, also without coverage.',
    start: 'Start recording',
    stop: 'Stop recording',
    saved: 'Route saved',
    storageError:
      'New points cannot be saved. Free some space without closing the app.',
  },
  signal: {
    searching: 'Waiting for a position…',
    weak: 'The position is too rough to record. Go outdoors.',
    unavailable: 'No position. Check that location is switched on.',
    denied: 'Location access is off, so nothing is being recorded.',
  },
  permission: {
    title: 'Allow location while you record',
    onPhone:
      'Lastspan collects your position to record the route, even when the screen is off or you use another app, until you press Stop. Supervisors can see your routes. When asked, allow precise location all the time.',
    inBrowser:
      'Lastspan collects your position to record the route until you press Stop. Supervisors can see your routes. Keep this page on screen: a browser stops recording in the background.',
    continue: 'Continue',
    allow: 'Allow location',
    deniedTitle: 'Recording needs location access',
    deniedOnPhone:
      'In the settings, allow precise location all the time. Then come back and try again.',
  },
  notification: {
    title: 'Recording your route',
    body: 'To stop, open Routes under More.',
    channel: 'Route recording',
  },
  problems: {
    ends_before_start: 'A route cannot end before it starts',
  },
  writes: {
    createRoute: 'Route started',
    appendRoutePoints: 'Route points',
    endRoute: 'Route ended',
  },
  fields: {
    routes: {
      operatorId: 'Operator',
      startedAt: 'Started',
      endedAt: 'Ended',
    },
  },
};
