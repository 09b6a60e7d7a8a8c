import {useState} from 'react';
import type {EndpointOutput} from '../../../../domain/core/defineEndpoint';
import {testOltConnection} from '../../../../domain/ftth/endpoints';
import type {Olt} from '../../../../domain/ftth/records';
import type {Outcome} from '../../../api/failures';
import {
  Button,
  FactList,
  FactRow,
  Notice,
  ProblemNotice,
  SectionCard,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCallEndpoint} from '../../../store/hooks';
import {formatOltAddress} from '../oltLabels';

type TestOutcome = Outcome<EndpointOutput<typeof testOltConnection>>;

function TestResult({outcome}: {outcome: TestOutcome}) {
  const {t} = useTranslation();
  if (!outcome.ok) {
    return <ProblemNotice problem={outcome.problem} />;
  }
  const {unauthorizedOnuCount, areProfilesVerified} = outcome.value;
  const sentences = [
    t('ftth.olts.test.onuCount', {onuCount: unauthorizedOnuCount}),
    areProfilesVerified ? t('ftth.olts.test.profilesFound') : '',
  ];
  return (
    <Notice
      tone="green"
      title={t('ftth.olts.test.succeeded')}
      message={sentences.join(' ').trim()}
    />
  );
}

export function OltConnectionCard({olt}: {olt: Olt}) {
  const {t} = useTranslation();
  const callEndpoint = useCallEndpoint();
  const [outcome, setOutcome] = useState<TestOutcome>();

  async function testConnection() {
    setOutcome(undefined);
    setOutcome(await callEndpoint(testOltConnection, {id: olt.id}));
  }

  return (
    <SectionCard icon="terminal" title={t('ftth.olts.connectionSection')}>
      <FactList>
        <FactRow
          label={t('fields.olts.host')}
          value={formatOltAddress(olt)}
          isMono
        />
        <FactRow
          label={t('fields.olts.username')}
          value={olt.username}
          isMono
        />
        <FactRow
          label={t('fields.olts.legacyAlgorithms')}
          value={t(olt.legacyAlgorithms ? 'common.yes' : 'common.no')}
        />
      </FactList>
      {outcome && <TestResult outcome={outcome} />}
      <Button
        icon="network-check"
        label={t('ftth.olts.test.start')}
        needsConnection
        onPress={testConnection}
      />
    </SectionCard>
  );
}
