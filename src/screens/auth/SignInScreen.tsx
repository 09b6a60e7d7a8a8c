import {useAndroidBack} from '../../navigation/useAndroidBack';
import {AuthBackdrop} from './components/AuthBackdrop';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {LinkStep} from './components/LinkStep';
import {NotRegisteredStep} from './components/NotRegisteredStep';
import {ServerStep} from './components/ServerStep';
import {useSignInFlow} from './hooks/useSignInFlow';
import type {SignInLink} from './hooks/useSignInLink';

const STEPS = {
  server: ServerStep,
  email: EmailStep,
  code: CodeStep,
  issuedCode: CodeStep,
  link: LinkStep,
  notRegistered: NotRegisteredStep,
};

export function SignInScreen({link}: {link: SignInLink}) {
  const flow = useSignInFlow(link);
  const Step = STEPS[flow.step];
  const isAfterEmailStep = flow.step !== 'server' && flow.step !== 'email';

  useAndroidBack(isAfterEmailStep, () => flow.goToStep('email'));

  return (
    <AuthBackdrop>
      <Step flow={flow} />
    </AuthBackdrop>
  );
}
