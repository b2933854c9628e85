import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { useMember } from '../../context/AccountContext.js';
import { getOccurrence } from '../../functions/domain/blocks.js';
import { useBlocks } from '../../hooks/booking/useAvailability.js';
import { useNow } from '../../hooks/useNow.js';
import { formatSeries, formatSlot, summarizeBlockCourts } from '../../utils/bookingLabels.js';
import { RemoveBlockSheet } from './RemoveBlockSheet.jsx';

const getNextLocalStart = ({ dates, startTime }) => Date.parse(`${dates[0]}T${startTime}Z`);

export function BlocksScreen({ navigation }) {
  const { arena, timezone } = useMember();
  const now = useNow();
  const blocksQuery = useBlocks();
  const [selectedBlock, setSelectedBlock] = useState(null);
  const blocks = [...(blocksQuery.data ?? [])].sort(
    (first, second) => getNextLocalStart(first) - getNextLocalStart(second),
  );

  function renderBlock({ item: block }) {
    const isSeries = block.dates.length > 1;
    const lines = [
      formatSlot(getOccurrence(block, block.dates[0], timezone), timezone, now),
      summarizeBlockCourts(block, arena),
      isSeries && formatSeries(block),
    ];
    return (
      <ListRow
        icon={isSeries ? 'repeat' : 'close-circle'}
        title={block.reason}
        subtitle={lines.filter(Boolean).join('\n')}
        onPress={() => setSelectedBlock(block)}
      />
    );
  }

  return (
    <Page
      eyebrow="Organizer"
      title="Blocked"
      accent="slots"
      queries={[blocksQuery]}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="rainy-outline"
            label="Close all courts"
            onPress={() => navigation.navigate('BlockForm', { preset: 'closure' })}
          />
          <Button icon="add" label="New block" onPress={() => navigation.navigate('BlockForm')} />
        </ButtonRow>
      }
    >
      <PageList
        queries={[blocksQuery]}
        data={blocks}
        renderItem={renderBlock}
        emptyState={
          <EmptyState
            icon="close-circle-outline"
            title="Nothing is blocked"
            message="Block courts for coaching, repairs or rain, once or every week."
          />
        }
      />
      {selectedBlock && <RemoveBlockSheet block={selectedBlock} onClose={() => setSelectedBlock(null)} />}
    </Page>
  );
}
