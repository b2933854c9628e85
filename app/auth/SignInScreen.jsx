import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ProviderButtons } from '../../components/accounts/ProviderButtons.jsx';
import { WelcomePage } from '../../components/accounts/WelcomePage.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { emailSchema } from '../../functions/domain/signIn.js';
import { useCodeRequest, useSocialSignIn } from '../../hooks/accounts/useSignIn.js';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }) {
  const { SignInPanel } = useServices();
  const codeRequest = useCodeRequest();
  const socialSignIn = useSocialSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const requestCode = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('EnterCode', { email }) }),
  );

  return (
    <WelcomePage>
      <FormField
        control={control}
        name="email"
        component={TextField}
        label="E-mail address"
        hint="New or returning, you sign in with a code."
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending ? undefined : requestCode}
      />
      <CommandFeedback commands={[codeRequest, socialSignIn]} />
      <CommandButton command={codeRequest} label="E-mail me a code" onPress={requestCode} />
      <ProviderButtons command={socialSignIn} />
      {SignInPanel && <SignInPanel />}
    </WelcomePage>
  );
}
