import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import {useChangedForms} from '../../navigation/unsavedChanges';
import {useConfirm} from '../dialogs/confirmation';

/**
 * Asks before the screen is removed while `hasChanges` is set. `isSaved` is read
 * at the moment of leaving, which can precede the render that follows a save.
 * Returns the same question, for dialogs to ask before they close.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  isSaved?: () => boolean,
): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const {addForm} = useChangedForms();

  async function confirmLeave() {
    if (!hasChanges || isSaved?.()) {
      return true;
    }
    return confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      confirmLabel: t('common.discard'),
      tone: 'red',
    });
  }

  useEffect(() => (hasChanges ? addForm() : undefined), [hasChanges, addForm]);

  usePreventRemove(hasChanges, async ({data}) => {
    if (await confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });

  return confirmLeave;
}
