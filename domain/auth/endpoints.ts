import {z} from 'zod';
import {
  companySchema,
  operatorSchema,
  permissionGroupSchema,
} from '../admin/records';
import {defineEndpoint} from '../core/defineEndpoint';
import {createLineSchema, emailSchema} from '../core/fields';

export const SIGN_IN_CODE_LENGTH = 6;

/** Accepts a code as it is pasted or typed, such as "123 456". */
const codeSchema = createLineSchema(20).overwrite(code =>
  code.replace(/[ -]/g, ''),
);

export const checkHealth = defineEndpoint({
  name: 'checkHealth',
  route: 'GET /health',
  summary: 'Check that the server and its database answer',
  permission: 'public',
  input: z.object({}),
  output: z.object({service: z.literal('lastspan'), status: z.literal('ok')}),
});

export const requestSignIn = defineEndpoint({
  name: 'requestSignIn',
  route: 'POST /auth/link',
  summary: 'E-mail a one-time sign-in code and link',
  permission: 'public',
  input: z.object({email: emailSchema}),
  output: z.object({expiresAt: z.string()}),
});

export const verifySignIn = defineEndpoint({
  name: 'verifySignIn',
  route: 'POST /auth/verify',
  summary:
    'Exchange an e-mail address and code, or a link token, for a session',
  permission: 'public',
  input: z
    .object({
      email: emailSchema.optional(),
      code: codeSchema.optional(),
      token: createLineSchema().optional(),
      deviceName: createLineSchema().optional(),
    })
    .refine(input => input.token || input.email, {
      path: ['email'],
      error: 'required',
    })
    .refine(input => input.token || input.code, {
      path: ['code'],
      error: 'required',
    }),
  output: z.object({
    token: z.string(),
    operator: operatorSchema,
    group: permissionGroupSchema,
    company: companySchema,
  }),
});

export const endSession = defineEndpoint({
  name: 'endSession',
  route: 'POST /auth/sign-out',
  summary: 'Revoke the bearer token of this request',
  permission: 'authenticated',
  input: z.object({}),
  output: z.object({}),
});
