import {ManualClock} from '../../../dev/memoryDevice/ManualClock';
import {MemoryNetwork} from '../../../dev/memoryDevice/memoryServices';
import {fail, SUCCESS} from '../../api/failures';
import {Scheduler} from '../Scheduler';

/** A scheduler whose first round ran at second 0 and ended with `outcome`. */
async function startScheduler(outcome = SUCCESS) {
  const clock = new ManualClock(0);
  const network = new MemoryNetwork();
  const roundSeconds: number[] = [];
  const runRound = jest.fn(async () => outcome);
  const scheduler = new Scheduler({clock, network}, () => {
    roundSeconds.push(clock.now() / 1000);
    return runRound();
  });
  await scheduler.syncNow();
  return {scheduler, clock, network, roundSeconds, runRound};
}

test('syncs every 30 s in the foreground', async () => {
  const {clock, roundSeconds} = await startScheduler();
  await clock.advance(70_000);

  expect(roundSeconds).toEqual([0, 30, 60]);
});

test('pauses in the background and syncs on return to the foreground', async () => {
  const {scheduler, clock, roundSeconds} = await startScheduler();
  scheduler.setForeground(false);
  await clock.advance(200_000);
  scheduler.setForeground(true);
  await clock.advance(0);

  expect(roundSeconds).toEqual([0, 30, 200]);
});

test('pauses offline and syncs on reconnect', async () => {
  const {scheduler, clock, network, roundSeconds} = await startScheduler();
  network.setOnline(false);
  scheduler.requestSync();
  await clock.advance(100_000);
  network.setOnline(true);
  await clock.advance(0);

  expect(roundSeconds).toEqual([0, 100]);
});

test('"Sync now" tries even when the device reports no network', async () => {
  const {scheduler, network, roundSeconds} = await startScheduler();
  network.setOnline(false);
  await scheduler.syncNow();

  expect(roundSeconds).toEqual([0, 0]);
});

test('runs one round for several writes in a row', async () => {
  const {scheduler, clock, roundSeconds} = await startScheduler();
  await clock.advance(1000);
  scheduler.requestSync();
  scheduler.requestSync();
  await clock.advance(1000);

  expect(roundSeconds).toEqual([0, 1]);
});

test('starts a requested round after the given delay', async () => {
  const {scheduler, clock, roundSeconds} = await startScheduler();
  scheduler.requestSync(500);
  await clock.advance(1000);

  expect(roundSeconds).toEqual([0, 0.5]);
});

test('runs another round for a write that was saved during one', async () => {
  const {scheduler, clock, roundSeconds, runRound} = await startScheduler();
  runRound.mockImplementationOnce(async () => {
    scheduler.requestSync();
    return SUCCESS;
  });
  await clock.advance(31_000);

  expect(roundSeconds).toEqual([0, 30, 30]);
});

test('backs off for 5, 10, 20 and then 30 s after failed rounds', async () => {
  const {clock, roundSeconds} = await startScheduler(fail('internal_error'));
  await clock.advance(100_000);

  expect(roundSeconds).toEqual([0, 5, 15, 35, 65, 95]);
});

test('a write does not shorten the backoff from a failing server', async () => {
  const {scheduler, clock, roundSeconds} = await startScheduler(
    fail('rate_limited'),
  );
  scheduler.requestSync();
  await clock.advance(6000);

  expect(roundSeconds).toEqual([0, 5]);
});

test('schedules nothing once stopped', async () => {
  const {scheduler, clock, network, roundSeconds} = await startScheduler();
  scheduler.stop();
  network.setOnline(true);
  await clock.advance(100_000);

  expect(roundSeconds).toEqual([0]);
});
