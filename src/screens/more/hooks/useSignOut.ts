import {useConfirm, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useChangedForms} from '../../../navigation/unsavedChanges';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSessionActions, useUnsyncedCounts} from '../../../store/hooks';

export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useAppNavigation();
  const {signOut} = useSessionActions();
  const {unsyncedCount} = useUnsyncedCounts();
  const changedForms = useChangedForms();

  return async () => {
    const message =
      unsyncedCount > 0
        ? t('more.signOutUnsynced', {count: unsyncedCount})
        : t('more.signOutMessage');
    const isConfirmed = await confirm({
      title: t('more.signOutTitle'),
      message: changedForms.hasForms()
        ? `${t('common.unsavedChanges.message')} ${message}`
        : message,
      confirmLabel: t('more.signOut'),
      tone: 'red',
    });
    if (!isConfirmed) {
      return;
    }
    // A browser keeps its URL through sign-in, and the next operator should start at Home.
    navigation.navigate('Home');
    const outcome = await signOut();
    toast.showOutcome(outcome);
  };
}
