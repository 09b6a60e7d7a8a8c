import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';
import type {Failure, Outcome} from '../../api/failures';
import {describeProblem} from '../../i18n/describe';
import {useTranslation} from '../../i18n/useTranslation';

const VISIBILITY_MS = {success: 3000, info: 4000, error: 6000};

let latestToast: ToastShowParams | undefined;

export function repeatLatestToast(): void {
  if (latestToast) {
    Toast.show(latestToast);
  }
}

function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  latestToast = {type, text1: message, visibilityTime: VISIBILITY_MS[type]};
  Toast.show(latestToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const {t} = useTranslation();

  return useMemo(
    () => ({
      showSuccess: (message: string) => showToast('success', message),
      showInfo: (message: string) => showToast('info', message),
      showError: (message: string) => showToast('error', message),
      showProblem: (problem: Failure) =>
        showToast('error', describeProblem(t, problem)),
      /** Shows a failure, or `successMessage` if there is one. */
      showOutcome(outcome: Outcome<unknown>, successMessage?: string) {
        if (!outcome.ok) {
          showToast('error', describeProblem(t, outcome.problem));
        } else if (successMessage) {
          showToast('success', successMessage);
        }
      },
    }),
    [t],
  );
}
