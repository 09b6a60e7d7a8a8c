import {IconButton} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

interface RevealButtonProps {
  isRevealed: boolean;
  onChange: (isRevealed: boolean) => void;
}

export function RevealButton({isRevealed, onChange}: RevealButtonProps) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={isRevealed ? 'visibility-off' : 'visibility'}
      label={t(isRevealed ? 'services.hidePassword' : 'services.showPassword')}
      onPress={() => onChange(!isRevealed)}
    />
  );
}
