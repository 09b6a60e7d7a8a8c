import {memo, useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {useTheme} from '../../theme/useTheme';
import {Icon} from '../basics/Icon';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import {IconButton} from './IconButton';
import {useStyles} from './SearchField.styles';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  /** Lists the searchable fields. Also the field's accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export const SearchField = memo(function SearchFieldView({
  value,
  onChange,
  placeholder,
  autoFocus,
  onSubmit,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const isOnHeader = useContext(IsOnHeaderContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.field,
        isOnHeader && styles.onHeader,
        isFocused && styles.focused,
      ]}>
      <Icon name="search" color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IsOnHeaderContext value={false}>
          <IconButton
            icon="close"
            tone="slate"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </IsOnHeaderContext>
      )}
    </View>
  );
});
