/** `npm run demo`: the browser app on the in-memory API, without a database. */
import {startDevApp} from './browser/devApp';

const DEFAULT_PORT = 5174;

async function startDemo(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const app = await startDevApp({port, entry: 'demo'});
  console.log(`Lastspan demo: ${app.url}`);
  console.log(
    'The bar above the app has the test logins, the sign-in code and the fault switch.\n' +
      "The server's records live in the page, so a reload resets them.",
  );
}

startDemo().catch((error: Error) => {
  console.error(`Cannot start the demo: ${error.message}`);
  process.exit(1);
});
