import {getLatestInstant} from '../../../../domain/routes/points';
import type {Route} from '../../../../domain/routes/records';
import {EMPTY_VALUE, type Status} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';

export function useRouteFormatter() {
  const {t} = useTranslation();
  const {formatNumber, formatTime} = useFormatter();

  function formatDuration(
    route: Pick<Route, 'startedAt' | 'endedAt' | 'lastPoint'>,
  ): string {
    const totalSeconds = Math.max(
      0,
      Math.floor(
        (Date.parse(getLatestInstant(route)) - Date.parse(route.startedAt)) /
          1000,
      ),
    );
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    if (hours > 0) {
      return `${hours} h ${minutes} min`;
    }
    if (minutes > 0) {
      return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
    }
    return `${seconds} s`;
  }

  function formatSpeed(speedKmh: number | null): string {
    return speedKmh === null
      ? EMPTY_VALUE
      : `${formatNumber(speedKmh, 0)} km/h`;
  }

  /** Zone offsets are whole minutes, so the seconds are those of the ISO instant. */
  function formatPointTime(instant: string): string {
    return `${formatTime(instant)}:${instant.slice(17, 19)}`;
  }

  function formatPeriod({startedAt, endedAt}: Route): string {
    return endedAt
      ? `${formatTime(startedAt)} – ${formatTime(endedAt)}`
      : t('routes.since', {time: formatTime(startedAt)});
  }

  function describeStatus(
    {id, endedAt}: Route,
    activeRouteId: string | undefined,
  ): Status | undefined {
    if (id === activeRouteId) {
      return {label: t('routes.recording'), tone: 'red'};
    }
    return endedAt ? undefined : {label: t('routes.inProgress'), tone: 'amber'};
  }

  return {
    formatDuration,
    formatSpeed,
    formatPointTime,
    formatPeriod,
    describeStatus,
  };
}
