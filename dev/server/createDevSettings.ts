import {
  parseSettings,
  type Environment,
  type Settings,
} from '../../server/config/settings';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Every variable but DATABASE_URL and SMTP_URL. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'no-reply@valleyfibre.example',
  PUBLIC_URL: `http://${LOOPBACK_ADDRESS}`,
  SECRET_KEY: 'development-key-that-protects-only-demo-data',
  PORT: '0',
  LISTEN_ADDRESS: LOOPBACK_ADDRESS,
  LOG_LEVEL: 'warn',
};

export function createDevSettings(environment: Environment): Settings {
  return parseSettings({...DEV_ENVIRONMENT, ...environment});
}
