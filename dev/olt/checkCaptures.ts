/**
 * `npm run test:captures -- DIRECTORY` runs the parsers over each NAME.raw in
 * DIRECTORY and compares the result with NAME.yml.
 */
import {deepStrictEqual} from 'node:assert';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parseYaml} from 'yaml';
import {
  CAPTURE_CHECKS,
  type CaptureCheck,
  type ExpectedRow,
} from './captureChecks';

/** Returns whether the capture at `rawPath` parses to its expected rows. */
function checkCapture(rawPath: string, check: CaptureCheck): boolean {
  const fileName = path.basename(rawPath);
  try {
    const reply = readFileSync(rawPath, 'utf8').replaceAll('\r', '');
    const expectedRows: ExpectedRow[] = parseYaml(
      readFileSync(rawPath.replace(/\.raw$/, '.yml'), 'utf8'),
      {schema: 'failsafe'},
    ).parsed_sample;
    deepStrictEqual(
      check.parseRows(reply),
      expectedRows.map(check.convertExpectedRow),
    );
    console.log(`ok      ${fileName} (rows: ${expectedRows.length})`);
    return true;
  } catch (error) {
    console.error(`FAILED  ${fileName}\n${String(error)}`);
    return false;
  }
}

function checkCaptures(directory: string): boolean {
  const results: boolean[] = [];
  for (const fileName of readdirSync(directory)) {
    if (!fileName.endsWith('.raw')) {
      continue;
    }
    const check = CAPTURE_CHECKS.find(({fileNamePattern}) =>
      fileNamePattern.test(fileName),
    );
    if (check) {
      results.push(checkCapture(path.join(directory, fileName), check));
    } else {
      console.log(`skipped ${fileName} (no driver uses this command)`);
    }
  }
  const failureCount = results.filter(hasPassed => !hasPassed).length;
  console.log(`${results.length} captures checked, ${failureCount} failed`);
  return results.length > 0 && failureCount === 0;
}

const captureDirectory = process.argv[2];
if (captureDirectory && existsSync(captureDirectory)) {
  process.exitCode = checkCaptures(captureDirectory) ? 0 : 1;
} else {
  console.error('Usage: npm run test:captures -- EXISTING_DIRECTORY');
  process.exitCode = 1;
}
