import {
  Button,
  Inset,
  Notice,
  Row,
  SectionCard,
  Spinner,
  Text,
} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationFailure} from '../../../device/LocationService';
import {useTranslation} from '../../../i18n/useTranslation';
import {LocationFixSummary} from '../../location/components/LocationFixSummary';
import type {CapturedSignature} from '../capturedSignature';

export type SigningLocation =
  | {kind: 'fix'; fix: NonNullable<CapturedSignature['fix']>}
  | LocationFailure;

/** `location` is undefined while the first fix is pending. */
function SigningLocationStatus({
  location,
}: {
  location: SigningLocation | undefined;
}) {
  const {t} = useTranslation();
  const {openSettings} = useDevice();

  switch (location?.kind) {
    case 'fix':
      return <LocationFixSummary fix={location.fix} />;
    case 'denied':
      return (
        <Notice
          tone="amber"
          icon="location-off"
          title={`${t('customers.location.deniedTitle')}.`}
          message={t(
            openSettings
              ? 'customers.location.deniedOnPhone'
              : 'customers.location.deniedInBrowser',
          )}>
          {openSettings && (
            <Button
              variant="outlined"
              tone="amber"
              label={t('common.openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      );
    case 'unavailable':
      return (
        <Notice
          tone="amber"
          icon="gps-off"
          title={`${t('customers.location.unavailableTitle')}.`}
          message={t('customers.location.unavailable')}
        />
      );
    default:
      return (
        <Inset>
          <Row>
            <Spinner size={24} />
            <Text variant="secondary">
              {t('attachments.location.locating')}
            </Text>
          </Row>
        </Inset>
      );
  }
}

interface SigningLocationCardProps {
  location: SigningLocation | undefined;
  onRefresh: () => Promise<unknown>;
}

export function SigningLocationCard({
  location,
  onRefresh,
}: SigningLocationCardProps) {
  const {t} = useTranslation();
  return (
    <SectionCard
      icon="place"
      title={t('attachments.location.title')}
      action={
        location && {
          label: t('attachments.location.refresh'),
          onPress: onRefresh,
        }
      }>
      <SigningLocationStatus location={location} />
    </SectionCard>
  );
}
