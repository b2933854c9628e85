import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../../components/DiscardSheet.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ResultFields } from '../../../components/matches/ResultFields.jsx';
import { ResultPreview } from '../../../components/matches/ResultPreview.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Page } from '../../../components/Page.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { getSide, orientPlayerIds } from '../../../functions/domain/matches.js';
import { isMatchTiebreakAllowed } from '../../../functions/domain/outcome.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { useMatchLabel } from '../../../hooks/matches/useMatchLabel.js';
import { useResultForm } from '../../../hooks/matches/useResultForm.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';

const POST_MODE = {
  commandName: 'postResult',
  title: 'Post result',
  submitLabel: 'Post result',
  toast: 'Result posted.',
};
const FRIENDLY_MODE = { ...POST_MODE, submitLabel: 'Send score', toast: 'Score sent.' };
const CORRECTION_MODE = {
  commandName: 'matches.correct',
  title: 'Correct result',
  submitLabel: 'Save result',
  toast: 'Result saved.',
};

function getMode(match, isCorrection) {
  if (isCorrection) return CORRECTION_MODE;
  return match.type === 'friendly' ? FRIENDLY_MODE : POST_MODE;
}

/** `target` is the loaded result of `useResultTarget`. */
export function ResultEntryForm({ target, isCorrection }) {
  const { match, challenge, input, queries } = target;
  const navigation = useNavigation();
  const { userId, standings } = useMember();
  const showToast = useToast();
  const matchLabel = useMatchLabel(match, challenge);
  const mode = getMode(match, isCorrection);
  const topSide = getSide(match, userId);
  const allowMatchTiebreak = isMatchTiebreakAllowed(match, standings);
  const { scrollRef, ...resultForm } = useResultForm({ match, topSide, allowMatchTiebreak });
  const guard = useDiscardGuard(resultForm.isDirty);

  function openMatch(matchId) {
    guard.disable();
    if (isCorrection) navigation.popTo('MatchDetail', { matchId });
    else navigation.replace('MatchDetail', { matchId });
  }

  const command = useCommand(mode.commandName, {
    onSuccess({ matchId }) {
      showToast(mode.toast);
      openMatch(matchId);
    },
  });

  const sendOutcome = (outcome) => command.mutate({ ...input, ...outcome });

  // The listener can report the user's own post before the command returns.
  const refusal = isCorrection || command.isPending || command.isSuccess ? null : target.refusal;
  const openExistingMatch = refusal?.details.matchId && (() => openMatch(refusal.details.matchId));
  const pageProps = { eyebrow: matchLabel, title: mode.title, queries };

  if (refusal && !resultForm.isDirty) {
    return (
      <Page {...pageProps}>
        <EmptyState
          icon="lock-closed-outline"
          title="No result to post"
          message={describeRefusal(refusal)}
          actionLabel="Open match"
          onAction={openExistingMatch}
        />
      </Page>
    );
  }

  const footer = refusal ? (
    <>
      <Notice tone="error" message={describeRefusal(refusal)} />
      {openExistingMatch && <Button label="Open match" onPress={openExistingMatch} />}
    </>
  ) : (
    <>
      <CommandFeedback commands={[command]} />
      <CommandButton
        command={command}
        label={mode.submitLabel}
        onPress={() => resultForm.submitForm(sendOutcome)}
      />
    </>
  );

  return (
    <Page {...pageProps} scrollRef={scrollRef} footer={footer}>
      <ResultFields
        resultForm={resultForm}
        playerIds={orientPlayerIds(match, topSide)}
        isFriendly={match.type === 'friendly'}
        allowMatchTiebreak={allowMatchTiebreak}
        onOpenArticle={(articleId) => navigation.push('GuideArticle', { articleId })}
      />
      {resultForm.outcome && !refusal && (
        <ResultPreview match={{ ...match, ...resultForm.outcome }} isCorrection={isCorrection} />
      )}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
