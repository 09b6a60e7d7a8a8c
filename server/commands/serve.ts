/** `npm start` */
import {loadSettings} from '../config/settings';
import {openContext} from '../context';
import {startServer} from '../startServer';
import {runCommand} from './runCommand';
import {waitForStopSignal} from './waitForStopSignal';

runCommand(async () => {
  const context = await openContext(loadSettings());
  const server = await startServer(context);
  const stopSignal = waitForStopSignal();
  context.logger.info({port: server.port}, 'Server started');

  context.logger.info({signal: await stopSignal}, 'Server stopping');
  await server.close();
  await context.close();
  context.logger.info('Server stopped');
});
