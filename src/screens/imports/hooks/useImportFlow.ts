import {useRef, useState} from 'react';
import {createId} from '../../../../domain/core/ids';
import {refuse} from '../../../../domain/core/result';
import type {ImportOptions} from '../../../../domain/imports/endpoints';
import {MAX_IMPORT_BYTES} from '../../../../domain/imports/limits';
import type {ImportReport} from '../../../../domain/imports/reports';
import type {CallOptions} from '../../../api/Api';
import type {Failure, Outcome} from '../../../api/failures';
import {useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {TemporaryFile} from '../../../device/FileStore';
import {useTranslation} from '../../../i18n/useTranslation';

const RESPONSE_TIMEOUT_MS = 5 * 60 * 1000;

export interface ImportRequest {
  progressId: string;
  dryRun: boolean;
}

interface ImportState<Report> {
  file?: TemporaryFile;
  /** The preview, or the result once `dryRun` is false. */
  report?: Report;
  /** The request in flight. */
  request?: ImportRequest;
  failure?: {problem: Failure; dryRun: boolean};
}

export interface ImportFlow<Report = ImportReport> extends ImportState<Report> {
  uploadFraction: number;
  chooseFile(): Promise<void>;
  refreshPreview(): Promise<void>;
  startImport(): Promise<void>;
}

/** The steps of an import: choose a file, preview it under `Settings`, import it. */
export function useImportFlow<Settings, Report extends ImportReport>(
  defaultSettings: Settings,
  sendFile: (
    input: Settings & ImportOptions,
    options: CallOptions,
  ) => Promise<Outcome<Report>>,
  extensions: readonly string[],
) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const [state, setState] = useState<ImportState<Report>>({});
  const [settings, setSettings] = useState(defaultSettings);
  const [uploadFraction, setUploadFraction] = useState(0);
  const latestRequest = useRef<ImportRequest | null>(null);

  async function sendRequest(
    {file, report}: ImportState<Report>,
    newSettings: Settings,
    {dryRun}: {dryRun: boolean},
  ) {
    if (!file) {
      return;
    }
    const request = {progressId: createId(), dryRun};
    const skipRefused = Boolean(report?.counts.refused);
    latestRequest.current = request;
    setSettings(newSettings);
    setUploadFraction(0);
    setState({file, report, request});
    const outcome =
      file.sizeBytes > MAX_IMPORT_BYTES
        ? refuse('too_large')
        : await sendFile(
            {...newSettings, ...request, skipRefused},
            {
              file,
              onProgress: setUploadFraction,
              timeoutMs: RESPONSE_TIMEOUT_MS,
            },
          );
    if (latestRequest.current === request) {
      setState(
        outcome.ok
          ? {file, report: outcome.value}
          : {file, report, failure: {problem: outcome.problem, dryRun}},
      );
    }
  }

  async function chooseFile() {
    const result = await device.documents.pick(extensions);
    if (result.kind === 'picked') {
      await sendRequest({file: result.file}, defaultSettings, {dryRun: true});
    } else if (result.kind === 'failed') {
      toast.showError(t('imports.pickFailed'));
    }
  }

  function changeSettings(changes: Partial<Settings>) {
    void sendRequest(state, {...settings, ...changes}, {dryRun: true});
  }

  const flow: ImportFlow<Report> = {
    ...state,
    uploadFraction,
    chooseFile,
    refreshPreview: () => sendRequest(state, settings, {dryRun: true}),
    startImport: () => sendRequest(state, settings, {dryRun: false}),
  };
  return {flow, settings, changeSettings};
}
