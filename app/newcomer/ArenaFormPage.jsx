import { useFormState } from 'react-hook-form';
import { ArenaDetailsFields } from '../../components/arenas/ArenaDetailsFields.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { useArenaPlacement } from '../../hooks/arenas/useArenaPlacement.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';

/** The page that creates or edits the arena `arenaId`. `children` are further fields of `form`. */
export function ArenaFormPage({ form, arenaId, commandName, submitLabel, onSaved, children, ...pageProps }) {
  const { errors, isDirty } = useFormState({ control: form.control });
  const placement = useArenaPlacement(form);
  const guard = useDiscardGuard(isDirty);
  const saveArena = useCommand(commandName, {
    onSuccess() {
      guard.disable();
      onSaved();
    },
  });

  return (
    <Page
      {...pageProps}
      footer={
        <>
          {Object.keys(errors).length > 0 && <Notice tone="error" message="Check the marked fields above." />}
          <CommandFeedback commands={[saveArena]} />
          <CommandButton
            command={saveArena}
            label={submitLabel}
            onPress={form.handleSubmit((values) => saveArena.mutate({ ...values, arenaId }))}
          />
        </>
      }
    >
      <ArenaDetailsFields control={form.control} placement={placement} />
      {children}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
