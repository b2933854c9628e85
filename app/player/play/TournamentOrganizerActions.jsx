import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Section } from '../../../components/Section.jsx';
import { findDrawSize } from '../../../functions/domain/draw.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { formatCount } from '../../../functions/domain/text.js';
import { areEntriesOpen } from '../../../functions/domain/tournaments.js';
import { useCommand } from '../../../hooks/useCommand.js';

function ConfirmedAction({ commandName, input, label, isDestructive = false, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const command = useCommand(commandName, { onSuccess: closeSheet });
  return (
    <>
      <Button
        variant={isDestructive ? 'dangerSecondary' : 'primary'}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          command={command}
          confirmLabel={label}
          isDestructive={isDestructive}
          onConfirm={() => command.mutate(input)}
          onClose={closeSheet}
          {...sheetProps}
        />
      )}
    </>
  );
}

function DrawAction({ tournament: { id: tournamentId, classId, drawSize, entries } }) {
  const entryCount = entries.length;
  const fittingSize = findDrawSize(entryCount);
  const seedOrder = classId ? 'class position' : 'overall position';
  const byes = fittingSize > entryCount ? formatCount(fittingSize - entryCount, 'bye') : 'no byes';
  return (
    <>
      {fittingSize !== drawSize && (
        <Notice
          tone="warning"
          message={describeRefusal({ reason: 'too-few-entries', details: { entryCount, drawSize } })}
        />
      )}
      {fittingSize !== null && (
        <ConfirmedAction
          commandName="generateDraw"
          input={{ tournamentId, drawSize: fittingSize }}
          label={fittingSize === drawSize ? 'Generate draw' : `Generate a draw of ${fittingSize}`}
          title="Generate the draw?"
          message={`The ${entryCount} players are seeded by ${seedOrder}, with ${byes}. After this, nobody can withdraw and the details can’t be edited.`}
        />
      )}
    </>
  );
}

/** What an organizer can do with a tournament that is neither finished nor cancelled. */
export function TournamentOrganizerActions({ tournament, now, onEdit }) {
  const input = { tournamentId: tournament.id };
  const isUndrawn = tournament.status === 'open';
  const isAcceptingEntries = areEntriesOpen(tournament, now);
  return (
    <Section title="Organizer">
      {isAcceptingEntries && (
        <ConfirmedAction
          commandName="tournaments.closeEntries"
          input={input}
          label="Close entries"
          title="Close entries now?"
          message="Nobody else can enter, and you can generate the draw. Changing the entry deadline opens them again."
        />
      )}
      {isUndrawn && !isAcceptingEntries && <DrawAction tournament={tournament} />}
      <ButtonRow>
        {isUndrawn && <Button variant="secondary" label="Edit" onPress={onEdit} />}
        <ConfirmedAction
          isDestructive
          commandName="tournaments.cancel"
          input={input}
          label="Cancel tournament"
          cancelLabel="Keep it"
          title="Cancel this tournament?"
          message={
            isUndrawn
              ? 'This can’t be undone.'
              : 'Matches still to play are removed, and results keep their points. This can’t be undone.'
          }
        />
      </ButtonRow>
    </Section>
  );
}
