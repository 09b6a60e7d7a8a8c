import type {RequestHandler} from 'express';
import helmet, {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';
import type {Settings} from '../config/settings';

type Directives = Record<string, string[]>;

const APP_DIRECTIVES: Directives = {
  'default-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
  'script-src': ["'self'"],
  // react-native-web inserts its style sheet at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:'],
  'font-src': ["'self'"],
  'manifest-src': ["'self'"],
  'worker-src': ["'self'"],
  // The browser's PDF viewer, in a frame that inherits this policy.
  'frame-src': ['blob:'],
  'object-src': ['blob:'],
};

const GOOGLE_HOSTS = ['https://*.googleapis.com', 'https://*.gstatic.com'];

const GOOGLE_MAPS_DIRECTIVES: Directives = {
  'script-src': ['https://maps.googleapis.com', 'https://maps.gstatic.com'],
  'style-src': ['https://fonts.googleapis.com'],
  'img-src': [...GOOGLE_HOSTS, 'https://*.google.com'],
  'connect-src': [...GOOGLE_HOSTS, 'https://*.google.com'],
  'font-src': ['https://fonts.gstatic.com'],
  'worker-src': ['blob:'],
};

const HSTS_OPTIONS = {includeSubDomains: false};

function usesHttps({publicUrl}: Settings): boolean {
  return publicUrl.startsWith('https:');
}

export function setPageSecurityHeaders(settings: Settings): RequestHandler {
  const additions = settings.googleMapsApiKey ? GOOGLE_MAPS_DIRECTIVES : {};
  const directives = Object.fromEntries(
    Object.entries(APP_DIRECTIVES).map(([name, sources]) => [
      name,
      [...sources, ...(additions[name] ?? [])],
    ]),
  );
  return helmet({
    contentSecurityPolicy: {useDefaults: false, directives},
    // Google Maps keys are restricted by referrer.
    referrerPolicy: {policy: 'strict-origin'},
    strictTransportSecurity: usesHttps(settings) && HSTS_OPTIONS,
  });
}

/** An API response is never a page, and a page's headers would double an empty sync's size. */
export function setApiSecurityHeaders(settings: Settings): RequestHandler[] {
  const directives = {'default-src': ["'none'"], 'frame-ancestors': ["'none'"]};
  return [
    contentSecurityPolicy({useDefaults: false, directives}),
    xContentTypeOptions(),
    ...(usesHttps(settings) ? [strictTransportSecurity(HSTS_OPTIONS)] : []),
  ];
}
