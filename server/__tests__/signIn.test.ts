import {createApiClient} from '../../dev/server/createApiClient';
import {parseSignInMessage} from '../../dev/server/startInbox';
import {createChallenge, MAX_CODE_ATTEMPTS} from '../auth/challenges';
import {RATE_LIMITS} from '../auth/rateLimits';
import {dumpTables} from './support/dumpTables';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer({LOG_LEVEL: 'silent', TRUST_PROXY: '1'});

const WRONG_CODE = 'wrong';

let email: string;

beforeEach(async () => {
  email = (await server.signInWith(['ticket.view'])).operator.email;
  server.inbox.setRejection(null);
  await runSql("delete from rate_limits; update company set language = 'en'");
});

const runSql = (text: string, values?: unknown[]) =>
  server.context.pool.query(text, values);
const requestLink = (address = email, headers?) =>
  server.anonymous.post('/auth/link', {email: address}, {headers});
const verifySignIn = (body: object, headers?) =>
  server.anonymous.post('/auth/verify', body, {headers});
const repeatCall = <Value>(count: number, call: () => Promise<Value>) =>
  Promise.all(Array.from({length: count}, () => call()));

async function receiveChallenge() {
  await requestLink();
  return parseSignInMessage(await server.inbox.waitForMessage(email));
}

describe('codes and links', () => {
  test('a code gives a working token, the operator and the group', async () => {
    const {code} = await receiveChallenge();
    const {body} = await verifySignIn({email, code});
    expect(body).toMatchObject({
      operator: {email},
      group: {perms: ['ticket.view']},
    });
    const client = createApiClient(server.url, body.token);
    expect((await client.get('/tickets')).status).toBe(200);
  });

  test('the address and the code are accepted as people type them', async () => {
    const typedEmail = ` ${email.toUpperCase()} `;
    await requestLink(typedEmail);
    const {code} = parseSignInMessage(await server.inbox.waitForMessage(email));
    const typedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
    const response = await verifySignIn({email: typedEmail, code: typedCode});
    expect(response.status).toBe(200);
  });

  test('an address without an operator gets 404', async () => {
    expect(await requestLink('nobody@provider.example')).toMatchObject({
      status: 404,
      body: {code: 'not_registered'},
    });
  });

  test('using the link spends the code', async () => {
    const {code, token} = await receiveChallenge();
    expect((await verifySignIn({token})).status).toBe(200);
    expect((await verifySignIn({email, code})).body.code).toBe('invalid_code');
  });

  test('simultaneous uses of one code give one session', async () => {
    const {code} = await receiveChallenge();
    const responses = await repeatCall(4, () => verifySignIn({email, code}));
    expect(responses.map(({status}) => status).sort()).toEqual([
      200, 401, 401, 401,
    ]);
  });

  test("a code does not work for another operator's address", async () => {
    const {code} = await receiveChallenge();
    const otherEmail = server.owner.operator.email;
    expect((await verifySignIn({email: otherEmail, code})).status).toBe(401);
  });

  test('a new link replaces the earlier one', async () => {
    const {token} = await receiveChallenge();
    await receiveChallenge();
    expect((await verifySignIn({token})).status).toBe(401);
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes', 401],
  ])('a link that is %s old gets %i', async (age, expectedStatus) => {
    const {token} = await receiveChallenge();
    await runSql(
      'update sign_in_challenges set expires_at = expires_at - $1::interval',
      [age],
    );
    expect((await verifySignIn({token})).status).toBe(expectedStatus);
  });

  test.each([
    [MAX_CODE_ATTEMPTS - 1, 200],
    [MAX_CODE_ATTEMPTS, 401],
  ])('after %i wrong codes the right one gets %i', async (count, expected) => {
    const {code} = await receiveChallenge();
    await repeatCall(count, () => verifySignIn({email, code: WRONG_CODE}));
    expect((await verifySignIn({email, code})).status).toBe(expected);
  });

  test('a link of an operator who was deactivated since is refused', async () => {
    const {token} = await receiveChallenge();
    await runSql('update operators set active = false where email = $1', [
      email,
    ]);
    expect((await verifySignIn({token})).status).toBe(401);
  });

  test('no code or token is stored in clear', async () => {
    const {code, token} = await receiveChallenge();
    const dump = await dumpTables(server.databaseUrl);
    for (const secret of [`>${code}<`, token, server.owner.token]) {
      expect(dump.includes(secret)).toBe(false);
    }
  });
});

describe('mail', () => {
  test.each([
    ['en', /^\d{6} is your Lastspan sign-in code$/],
    ['es', /^\d{6} es tu código de acceso/],
    ['pt-BR', /^\d{6} é o seu código de acesso/],
  ])('the subject holds the code, in %s', async (language, expectedSubject) => {
    await runSql('update company set language = $1', [language]);
    await requestLink();
    const {subject} = await server.inbox.waitForMessage(email);
    expect(subject).toMatch(expectedSubject);
  });

  test('an SMTP failure gets 503', async () => {
    server.inbox.setRejection(451);
    expect(await requestLink()).toMatchObject({
      status: 503,
      body: {code: 'mail_unavailable'},
    });
  });

  test('a printed code survives a request that SMTP fails', async () => {
    const {code} = await createChallenge(server.context, email);
    server.inbox.setRejection(451);
    await requestLink();
    expect((await verifySignIn({email, code})).status).toBe(200);
  });
});

describe('rate limits', () => {
  const {codesPerAddress, codesPerClient, guessesPerClient} = RATE_LIMITS;

  test('unused codes for one address are limited', async () => {
    await repeatCall(codesPerAddress.points, requestLink);
    const {status, headers} = await requestLink();
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('successful sign-ins are not counted', async () => {
    for (let count = 0; count < codesPerAddress.points; count++) {
      await server.signIn(email);
    }
    expect((await requestLink()).status).toBe(200);
  });

  test('a client that tries many addresses is limited, and no other', async () => {
    const headers = {'X-Forwarded-For': '192.0.2.1'};
    await repeatCall(codesPerClient.points, () =>
      requestLink('nobody@provider.example', headers),
    );
    expect((await requestLink(email, headers)).status).toBe(429);
    expect((await requestLink(email)).status).toBe(200);
  });

  test('wrong guesses from one client are limited', async () => {
    const guess = () => verifySignIn({email, code: WRONG_CODE});
    await repeatCall(guessesPerClient.points, guess);
    expect((await guess()).status).toBe(429);
  });
});

describe('sessions', () => {
  const setIdleTime = (operatorId: string, interval: string) =>
    runSql(
      `update sessions set last_used_at = last_used_at - $2::interval
       where operator_id = $1`,
      [operatorId, interval],
    );

  test('signing out revokes the token', async () => {
    const client = await server.signInWith([]);
    await client.post('/auth/sign-out');
    expect((await client.get('/sync')).status).toBe(401);
  });

  test('a session ends after 30 idle days', async () => {
    const client = await server.signInWith([]);
    await setIdleTime(client.operator.id, '30 days');
    expect((await client.get('/operators')).status).toBe(401);
  });

  test('each use restarts the idle time', async () => {
    const client = await server.signInWith([]);
    await setIdleTime(client.operator.id, '29 days');
    await client.get('/operators');
    await setIdleTime(client.operator.id, '29 days');
    expect((await client.get('/operators')).status).toBe(200);
  });

  test('deactivation ends access at once', async () => {
    const client = await server.signIn(email);
    await runSql('update operators set active = false where email = $1', [
      email,
    ]);
    expect((await client.get('/operators')).status).toBe(401);
  });

  test('a session records its browser and its last sync', async () => {
    const {token} = await receiveChallenge();
    const userAgent =
      'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:130.0) Gecko/20100101 Firefox/130.0';
    const {body} = await verifySignIn({token}, {'User-Agent': userAgent});
    await createApiClient(server.url, body.token).get('/sync');
    const {rows} = await runSql(
      `select device_name from sessions
       where operator_id = $1 and last_sync_at is not null`,
      [body.operator.id],
    );
    expect(rows).toEqual([{device_name: 'Firefox, Windows'}]);
  });
});
