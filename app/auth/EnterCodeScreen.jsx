import { useState } from 'react';
import { CodeField } from '../../components/accounts/CodeField.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { describeRefusal } from '../../functions/domain/refusals/index.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../functions/domain/signIn.js';
import { useCodeRequest, useCodeSignIn } from '../../hooks/accounts/useSignIn.js';

export function EnterCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { SignInPanel } = useServices();
  const codeSignIn = useCodeSignIn(email);
  const codeRequest = useCodeRequest();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function submitCode(completeCode) {
    if (!codeRequest.isPending) codeRequest.reset();
    codeSignIn.mutate(completeCode);
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else if (codeSignIn.isError) codeSignIn.reset();
  }

  function clearCode() {
    setCode('');
    setResendCount(resendCount + 1);
    codeSignIn.reset();
  }

  return (
    <Page eyebrow="Sign in" title="Check your" accent="e-mail">
      <AppText variant="reading" tone="secondary">
        {`We sent a ${CODE_LENGTH}-digit code to\n`}
        <AppText variant="reading" weight="bold">
          {email}
        </AppText>
      </AppText>
      <CodeField
        key={resendCount}
        value={code}
        onChange={changeCode}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Not there? Look in spam.`}
        error={codeSignIn.error && describeRefusal(codeSignIn.error)}
      />
      <CommandButton
        command={codeSignIn}
        label="Sign in"
        disabled={code.length < CODE_LENGTH || codeSignIn.error?.reason === 'code-wrong'}
        onPress={() => submitCode(code)}
      />
      {codeRequest.isSuccess && (
        <Notice tone="success" message="We sent a new code. Use the newest e-mail." />
      )}
      <CommandFeedback commands={[codeRequest]} />
      <ButtonRow>
        <CommandButton
          isCompact
          command={codeRequest}
          variant="secondary"
          label="Send a new code"
          onPress={() => codeRequest.mutate(email, { onSuccess: clearCode })}
        />
        <Button
          isCompact
          variant="secondary"
          label="Change address"
          onPress={() => navigation.popTo('SignIn')}
        />
      </ButtonRow>
      {SignInPanel && <SignInPanel email={email} />}
    </Page>
  );
}
