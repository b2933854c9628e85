import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { ClassList } from '../../components/standings/ClassList.jsx';
import { ReorderButtons } from '../../components/standings/ReorderButtons.jsx';
import { useMember } from '../../context/AccountContext.js';
import { moveItem } from '../../functions/domain/lists.js';
import { useCommand } from '../../hooks/useCommand.js';
import { formatPlayerCount } from '../../utils/standingsLabels.js';
import { ClassSheet } from './ClassSheet.jsx';

export function ClassesScreen() {
  const { standings, queries } = useMember();
  const { classes } = standings;
  const [sheet, setSheet] = useState(null);
  const reorderClasses = useCommand('standings.reorderClasses');

  function moveClass(fromIndex, toIndex) {
    reorderClasses.mutate({ classIds: moveItem(classes, fromIndex, toIndex).map(({ id }) => id) });
  }

  return (
    <Page
      eyebrow="Organizer"
      title="Classes"
      queries={queries}
      isScrollable={false}
      footer={
        <>
          <CommandFeedback commands={[reorderClasses]} />
          <Button icon="add" label="Add a class" onPress={() => setSheet({ playerClass: null })} />
        </>
      }
    >
      <ClassList
        queries={queries}
        classes={classes}
        hint="Highest class first. Tap one to rename or delete it."
        renderClass={(playerClass, index) => (
          <ListRow
            title={playerClass.name}
            subtitle={formatPlayerCount(standings, playerClass.id)}
            onPress={() => setSheet({ playerClass })}
            action={
              <ReorderButtons
                name={playerClass.name}
                index={index}
                itemCount={classes.length}
                disabled={reorderClasses.isPending}
                onMove={(toIndex) => moveClass(index, toIndex)}
              />
            }
          />
        )}
      />
      {sheet && <ClassSheet playerClass={sheet.playerClass} onClose={() => setSheet(null)} />}
    </Page>
  );
}
