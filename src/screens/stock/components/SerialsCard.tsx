import {useState} from 'react';
import {
  FactList,
  Icon,
  Row,
  SectionCard,
  StatusPill,
  Text,
  Touchable,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useUnitsOnHand} from '../hooks/useUnitsOnHand';
import {SerialPickerDialog} from './SerialPickerDialog';
import {useStyles} from './SerialsCard.styles';

const MAX_LISTED_UNITS = 5;

/** The units of a product that are on hand. Each opens its trace. */
export function SerialsCard({productId}: {productId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const units = useUnitsOnHand(productId);
  const [isShowingAll, setIsShowingAll] = useState(false);

  function traceSerial(serial: string) {
    navigation.navigate('SerialTrace', {serial});
  }

  if (units.length === 0) {
    return null;
  }
  return (
    <SectionCard
      icon="qr-code"
      title={t('stock.serialsOnHand')}
      action={
        units.length > MAX_LISTED_UNITS && {
          label: t('stock.showAll'),
          onPress: () => setIsShowingAll(true),
        }
      }>
      <FactList>
        {units.slice(0, MAX_LISTED_UNITS).map(({id, serial, faulty}) => (
          <Touchable key={id} onPress={() => traceSerial(serial)}>
            <Row gap="sm" style={styles.row}>
              <Text variant="mono" style={styles.serial}>
                {serial}
              </Text>
              {faulty && <StatusPill tone="red" label={t('stock.faulty')} />}
              <Icon name="chevron-right" />
            </Row>
          </Touchable>
        ))}
      </FactList>
      {isShowingAll && (
        <SerialPickerDialog
          units={units}
          onPick={traceSerial}
          onDismiss={() => setIsShowingAll(false)}
        />
      )}
    </SectionCard>
  );
}
