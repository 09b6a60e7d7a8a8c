import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {PROJECT_DIRECTORY} from './paths';
import {SetupError} from './SetupError';

const MIN_SECRET_KEY_LENGTH = 32;

const portSchema = z.coerce
  .number('must be a port number')
  .refine(
    port => Number.isInteger(port) && port >= 0 && port <= 65535,
    'must be a port number',
  );

const originSchema = z
  .url({protocol: /^https?$/, error: 'must be an http(s) URL', abort: true})
  .refine(url => new URL(url).pathname === '/', 'must not have a path')
  .transform(url => new URL(url).origin);

/** Express's `trust proxy`: a hop count, or a list of addresses and subnets. */
const trustProxySchema = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    // In Express `true` trusts every hop, which lets a client forge its address.
    z.stringbool().transform(Number),
    z
      .string()
      .transform(text => text.split(/\s*,\s*/))
      .pipe(
        z.array(
          z.union([
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ]),
        ),
      ),
  ],
  'must be a number of proxies or a list of their addresses',
);

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// URL',
    }),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
    PUBLIC_URL: originSchema,
    SECRET_KEY: z
      .string()
      .min(
        MIN_SECRET_KEY_LENGTH,
        `must have at least ${MIN_SECRET_KEY_LENGTH} characters`,
      ),
    PORT: portSchema.default(3000),
    LISTEN_ADDRESS: z.string().optional(),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    TRUST_PROXY: trustProxySchema.default(0),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    port: variables.PORT,
    listenAddress: variables.LISTEN_ADDRESS,
    googleMapsApiKey: variables.GOOGLE_MAPS_API_KEY ?? null,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  }));

export type Settings = z.output<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates `environment`, reporting every faulty variable and none of the values. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const parsed = settingsSchema.safeParse(variables);
  if (parsed.success) {
    return parsed.data;
  }
  const lines = parsed.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `  ${name} ${variables[name] ? issue.message : 'is not set'}`;
  });
  throw new SetupError(
    ['Invalid settings (see .env.example):', ...lines].join('\n'),
  );
}

/** Reads the environment, then the project's .env file for unset variables. */
export function loadSettings(): Settings {
  const envFilePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return parseSettings(process.env);
}
