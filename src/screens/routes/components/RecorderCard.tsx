import {useEffect, useState} from 'react';
import {
  Button,
  GradientPanel,
  Notice,
  Text,
  useToast,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useBackgroundPermission} from '../hooks/useBackgroundPermission';
import {useRouteRecorder} from '../hooks/useRouteRecorder';
import type {Recording} from '../recording/Recording';
import {RouteFigures} from './RouteFigures';

function LiveFigures({recording: {startedAt, totals}}: {recording: Recording}) {
  const [now, setNow] = useState(() => new Date().toISOString());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), 1000);
    return () => clearInterval(timer);
  }, []);

  return <RouteFigures route={{...totals, startedAt, endedAt: now}} />;
}

export function RecorderCard() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const toast = useToast();
  const requirePermission = useBackgroundPermission();
  const {recorder, active, signal, hasStorageError, startWatch} =
    useRouteRecorder();

  async function startRecording() {
    const outcome =
      (await requirePermission()) && (await recorder.startRoute());
    if (outcome && !outcome.ok) {
      toast.showProblem(outcome.problem);
    }
  }

  async function resumeRecording() {
    if (await requirePermission()) {
      startWatch();
    }
  }

  async function stopRecording() {
    const outcome = await recorder.stopRoute();
    toast.showOutcome(outcome, t('routes.recorder.saved'));
    if (!outcome.ok && outcome.problem.code === 'storage_error') {
      startWatch(); // The route is still active, but its watch has ended.
    }
  }

  if (!active) {
    return (
      <GradientPanel
        tone="blue"
        icon="route"
        title={t('routes.recorder.title')}>
        <Text variant="secondary">{t('routes.recorder.hint')}</Text>
        <Button
          icon="play-arrow"
          label={t('routes.recorder.start')}
          onPress={startRecording}
        />
      </GradientPanel>
    );
  }
  const count = active.totals.pointCount;
  return (
    <GradientPanel
      tone="amber"
      icon="radio-button-checked"
      title={t('routes.recording')}
      summary={t('routes.pointCount', {count, total: formatNumber(count)})}>
      <LiveFigures recording={active} />
      {hasStorageError && (
        <Notice
          tone="red"
          icon="error"
          message={t('routes.recorder.storageError')}
        />
      )}
      {signal !== 'good' && (
        <Notice
          tone={signal === 'denied' ? 'red' : 'blue'}
          icon="location-searching"
          message={t(`routes.signal.${signal}`)}>
          {signal === 'denied' && (
            <Button
              label={t('routes.permission.allow')}
              onPress={resumeRecording}
            />
          )}
        </Notice>
      )}
      <Button
        tone="red"
        icon="stop"
        label={t('routes.recorder.stop')}
        onPress={stopRecording}
      />
    </GradientPanel>
  );
}
