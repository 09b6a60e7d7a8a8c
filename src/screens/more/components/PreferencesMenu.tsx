import {useState} from 'react';
import {LANGUAGES} from '../../../../domain/admin/records';
import type {Outcome} from '../../../api/failures';
import {
  MenuCard,
  MenuRow,
  PickerDialog,
  useToast,
  type IconName,
  type Option,
} from '../../../components';
import {LANGUAGE_NAMES} from '../../../i18n/languages';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedRouteName} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';
import {useSettings, useUpdateSettings} from '../../../store/hooks';
import {THEME_PREFERENCES} from '../../../theme/ThemeProvider';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<Outcome<void>>;
}

function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onSave,
}: ChoiceRowProps<Value>) {
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  async function saveChoice(choice: Value) {
    const outcome = await onSave(choice);
    toast.showOutcome(outcome);
  }

  return (
    <>
      <MenuRow
        icon={icon}
        tone="slate"
        label={label}
        trailing={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onPick={saveChoice}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

export function PreferencesMenu() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedName = useSelectedRouteName();
  const canOpen = useCanOpen();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <MenuCard>
      {canOpen('NotificationSettings') && (
        <MenuRow
          icon="edit-notifications"
          tone="slate"
          label={t('more.routes.NotificationSettings')}
          isSelected={selectedName === 'NotificationSettings'}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <ChoiceRow
        icon="dark-mode"
        label={t('more.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`more.themes.${value}`),
        }))}
        value={settings.theme}
        onSave={theme => updateSettings({theme})}
      />
      <ChoiceRow
        icon="translate"
        label={t('more.language')}
        options={[
          {value: 'system', label: t('more.themes.system')},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={settings.language ?? 'system'}
        onSave={language =>
          updateSettings({language: language === 'system' ? null : language})
        }
      />
    </MenuCard>
  );
}
