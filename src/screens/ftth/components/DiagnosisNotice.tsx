import type {Diagnosis} from '../../../../domain/ftth/diagnosis';
import {Notice, type Tone} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecord} from '../../../store/hooks';

const VERDICT_TONES: Record<Diagnosis['verdict'], Tone> = {
  no_fault: 'green',
  drop: 'blue',
  customer_power: 'blue',
  box_or_feeder: 'amber',
  insufficient_data: 'slate',
};

interface DiagnosisNoticeProps {
  diagnosis: Diagnosis;
  ctoId: string | null;
}

/** Says where the fault probably is, and why. */
export function DiagnosisNotice({diagnosis, ctoId}: DiagnosisNoticeProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {data: box} = useRecord('map-features', ctoId);
  const {verdict, reason, neighborCount, affectedCount, fallenFromDbm} =
    diagnosis;
  const [weakest, strongest] = (diagnosis.unaffectedRangeDbm ?? []).map(dbm =>
    formatNumber(dbm, 1),
  );

  const sentences: string[] = [
    t(`ftth.diagnosis.reasons.${reason}`, {
      count:
        reason === 'neighbors_unaffected'
          ? neighborCount - affectedCount
          : neighborCount,
      affectedCount,
      weakest,
      strongest,
      box: box?.label ?? t('ftth.diagnosis.thisBox'),
    }),
  ];
  if (fallenFromDbm !== null) {
    sentences.push(
      t('ftth.diagnosis.fallenFrom', {signal: formatNumber(fallenFromDbm, 1)}),
    );
  }

  return (
    <Notice
      tone={VERDICT_TONES[verdict]}
      title={t(`ftth.diagnosis.verdicts.${verdict}`)}
      message={sentences.join(' ')}
    />
  );
}
