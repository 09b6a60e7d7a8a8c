import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {foldText} from '../../../domain/core/text';
import {useTranslation} from '../../i18n/useTranslation';
import {Icon} from '../basics/Icon';
import {Column} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import type {Option} from '../controls/Option';
import {SearchField} from '../controls/SearchField';
import {EmptyState} from '../feedback/states';
import {DRAW_DISTANCE} from '../frames/RecordList';
import {Dialog} from './Dialog';
import {useStyles} from './PickerDialog.styles';

/** A longer list gets a search field. */
const MAX_UNSEARCHED_OPTIONS = 8;

interface PickerDialogProps<Value extends string> {
  visible?: boolean;
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  /** `onDismiss` runs first. */
  onPick: (value: Value) => void;
  onDismiss: () => void;
  /** Hands searching to the caller, which then passes only the matching `options`. */
  search?: {query: string; onChange: (query: string) => void};
  searchPlaceholder?: string;
  emptyTitle?: string;
}

export function PickerDialog<Value extends string>({
  visible = true,
  ...pickerProps
}: PickerDialogProps<Value>) {
  return visible ? <OpenPicker {...pickerProps} /> : null;
}

function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
) {
  const foldedQuery = foldText(query);
  return foldedQuery === ''
    ? options
    : options.filter(({label, description = ''}) =>
        foldText(`${label} ${description}`).includes(foldedQuery),
      );
}

function OpenPicker<Value extends string>({
  title,
  options,
  value,
  onPick,
  onDismiss,
  search,
  searchPlaceholder,
  emptyTitle,
}: PickerDialogProps<Value>) {
  const {t} = useTranslation();
  const [localQuery, setLocalQuery] = useState('');
  const matches = filterOptions(options, localQuery);
  const emptyState = (
    <EmptyState icon="search-off" title={emptyTitle ?? t('common.noMatches')} />
  );

  function pickOption(option: Option<Value>) {
    onDismiss();
    onPick(option.value);
  }

  if (!search && options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <Dialog title={title} onDismiss={onDismiss}>
        <Column gap="none">
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => pickOption(option)}
            />
          ))}
          {options.length === 0 && emptyState}
        </Column>
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onDismiss={onDismiss} size="tall" scroll={false}>
      <SearchField
        autoFocus
        value={search?.query ?? localQuery}
        onChange={search?.onChange ?? setLocalQuery}
        onSubmit={() => matches.length === 1 && matches.forEach(pickOption)}
        placeholder={searchPlaceholder ?? t('common.search')}
      />
      <FlashList
        drawDistance={DRAW_DISTANCE}
        data={matches}
        extraData={value}
        keyExtractor={option => option.value}
        renderItem={({item}) => (
          <OptionRow
            option={item}
            isSelected={item.value === value}
            onPress={() => pickOption(item)}
          />
        )}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
      />
    </Dialog>
  );
}

interface OptionRowProps {
  option: Option;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({option, isSelected, onPress}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Column fill gap="none">
        <Text variant="bodyStrong">{option.label}</Text>
        {option.description ? (
          <Text variant="secondary">{option.description}</Text>
        ) : null}
      </Column>
      {isSelected && <Icon name="check" tone="blue" />}
    </Touchable>
  );
}
