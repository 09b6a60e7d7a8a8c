import type {ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from '../../i18n/useTranslation';
import {Button, type ButtonProps} from '../controls/Button';
import {Dialog} from '../dialogs/Dialog';
import {Notice} from '../feedback/Notice';
import {DetailScreen, type DetailScreenProps} from '../frames/DetailScreen';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {AppForm} from './useAppForm';

interface FormProps<Values extends FieldValues> {
  form: AppForm<Values>;
  /** Overrides of the submit button, which is labelled "Save" by default. */
  submit?: Partial<Omit<ButtonProps, 'onPress'>>;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  submit,
}: FormProps<Values>) {
  const {t} = useTranslation();
  // Subscribed here, so that the start of a save renders only this button.
  const {isSubmitting} = useFormState({control: form.control});
  return (
    <Button
      label={t('common.save')}
      {...submit}
      isLoading={isSubmitting}
      onPress={form.submit}
    />
  );
}

/** The failure that belongs to no field. `FormScreen` and `FormDialog` include it. */
export function FormError<Values extends FieldValues>({
  form,
}: {
  form: AppForm<Values>;
}) {
  return form.errorMessage ? (
    <Notice tone="red" icon="error" message={form.errorMessage} />
  ) : null;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  ...screenProps
}: FormProps<Values> & Omit<DetailScreenProps, 'actions' | 'banner'>) {
  const {t} = useTranslation();
  const isDesk = useIsDesk();
  const navigation = useAppNavigation();

  return (
    <DetailScreen
      {...screenProps}
      banner={form.errorMessage && <FormError form={form} />}
      actions={
        <>
          {isDesk && (
            <Button
              variant="outlined"
              label={t('common.cancel')}
              onPress={navigation.goBack}
            />
          )}
          <SubmitButton form={form} submit={submit} />
        </>
      }
    />
  );
}

interface FormDialogProps<Values extends FieldValues>
  extends FormProps<Values> {
  title: string;
  cancelLabel?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Mount it, together with its form hook, only while it is open. */
export function FormDialog<Values extends FieldValues>({
  form,
  submit,
  title,
  cancelLabel,
  onDismiss,
  children,
}: FormDialogProps<Values>) {
  const {t} = useTranslation();

  function requestDismiss() {
    void form.confirmLeave().then(canLeave => canLeave && onDismiss());
  }

  return (
    <Dialog
      title={title}
      onDismiss={requestDismiss}
      actions={
        <>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={requestDismiss}
          />
          <SubmitButton form={form} submit={submit} />
        </>
      }>
      <FormError form={form} />
      {children}
    </Dialog>
  );
}
