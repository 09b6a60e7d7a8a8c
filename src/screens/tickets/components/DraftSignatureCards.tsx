import type {Outcome} from '../../../api/failures';
import {
  Button,
  FieldFrame,
  SectionCard,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {CapturedSignature} from '../../attachments/capturedSignature';
import {
  EmptySignature,
  SignaturePreview,
} from '../../attachments/components/SignaturePreview';

interface DraftSignatureCardProps {
  signature: CapturedSignature | null;
  onSign: () => void;
}

export function CustomerSignatureCard({
  signature,
  error,
  onSign,
}: DraftSignatureCardProps & {error: string | undefined}) {
  const {t} = useTranslation();
  const title = t('values.attachments.kind.signature');
  return (
    <SectionCard
      icon="draw"
      title={title}
      action={
        signature !== null && {
          label: t('attachments.signature.signAgain'),
          onPress: onSign,
        }
      }>
      <FieldFrame isLabelHidden label={title} error={error}>
        {signature ? (
          <SignaturePreview fileName={signature.fileName} label={title} />
        ) : (
          <EmptySignature onPress={onSign} />
        )}
      </FieldFrame>
    </SectionCard>
  );
}

export function ContractSignatureCard({
  signature,
  onSign,
  onRemove,
}: DraftSignatureCardProps & {onRemove: () => Promise<Outcome<void>>}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const title = t('values.attachments.kind.contract_signature');

  async function removeSignature() {
    const isConfirmed = await confirm({
      title: t('tickets.finish.removeContract'),
      message: t('tickets.finish.removeContractMessage'),
      confirmLabel: t('common.remove'),
      tone: 'red',
    });
    const outcome = isConfirmed && (await onRemove());
    if (outcome && !outcome.ok) {
      toast.showProblem(outcome.problem);
    }
  }

  if (!signature) {
    return (
      <SectionCard
        icon="description"
        title={title}
        trailing={<Text variant="secondary">{t('common.optional')}</Text>}>
        <Button
          variant="outlined"
          label={t('tickets.finish.readAndSign')}
          onPress={onSign}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard
      icon="description"
      title={title}
      action={{label: t('attachments.signature.signAgain'), onPress: onSign}}>
      <SignaturePreview fileName={signature.fileName} label={title} />
      <Button
        variant="text"
        tone="red"
        label={t('tickets.finish.removeContract')}
        onPress={removeSignature}
      />
    </SectionCard>
  );
}
