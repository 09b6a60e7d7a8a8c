import {useState} from 'react';
import {View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {CELL_GAP, useStyles} from './PortGrid.styles';

const MIN_CELL_WIDTH = 48;
/** Splitters come in multiples of four ports, so these counts fill their rows. */
const COLUMN_COUNTS = [16, 8];
const MIN_COLUMN_COUNT = 4;

interface PortGridProps {
  portCount: number;
  usedPorts: readonly number[];
  selectedPort?: number | null;
  /** Makes every port a radio button, used ones included. */
  onSelect?: (port: number) => void;
}

/** The ports of a splitter box: used ones filled, free ones outlined. */
export function PortGrid({
  portCount,
  usedPorts,
  selectedPort,
  onSelect,
}: PortGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [gridWidth, setGridWidth] = useState(0);
  const columnCount = onSelect ? getTouchColumnCount(gridWidth) : 8;
  const slotStyle = [styles.slot, {width: `${100 / columnCount}%` as const}];

  function renderCell(port: number) {
    const isUsed = usedPorts.includes(port);
    const isSelected = port === selectedPort;
    const cellProps = {
      'aria-label': t(isUsed ? 'ftth.ports.used' : 'ftth.ports.free', {port}),
      style: [
        styles.cell,
        !onSelect && styles.readOnlyCell,
        isUsed && styles.used,
        isSelected && styles.selected,
      ],
      children: (
        <Text
          variant="value"
          color="onPrimary"
          tone={isUsed || isSelected ? undefined : 'green'}>
          {port}
        </Text>
      ),
    };
    return onSelect ? (
      <Touchable
        {...cellProps}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(port)}
      />
    ) : (
      <View {...cellProps} accessible role="img" />
    );
  }

  return (
    <View
      role={onSelect ? 'radiogroup' : 'group'}
      aria-label={t('ftth.ports.title')}
      onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
      style={styles.grid}>
      {Array.from({length: portCount}, (_, index) => (
        <View key={index} style={slotStyle}>
          {renderCell(index + 1)}
        </View>
      ))}
    </View>
  );
}

function getTouchColumnCount(gridWidth: number): number {
  return (
    COLUMN_COUNTS.find(
      count => gridWidth / count >= MIN_CELL_WIDTH + CELL_GAP,
    ) ?? MIN_COLUMN_COUNT
  );
}
