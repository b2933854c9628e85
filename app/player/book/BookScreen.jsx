import { useCallback, useEffect } from 'react';
import { DayStrip } from '../../../components/booking/DayStrip.jsx';
import { SlotGrid } from '../../../components/booking/SlotGrid.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { useIsOffline } from '../../../context/ConnectivityContext.js';
import { MAX_HELD_BOOKING_COUNT } from '../../../functions/domain/allowance.js';
import { findCell } from '../../../functions/domain/availability.js';
import { listActiveCourts } from '../../../functions/domain/schedule.js';
import { getSlotId } from '../../../functions/domain/slots.js';
import { formatMonth } from '../../../functions/domain/timeLabels.js';
import { useDayRows } from '../../../hooks/booking/useAvailability.js';
import { useBookableDates } from '../../../hooks/booking/useBookableDates.js';
import { useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { SlotSheet } from './SlotSheet.jsx';

const NO_SLOT_PARAMS = { courtId: undefined, start: undefined };

function MyBookingsButton({ onPress }) {
  const { data } = useOwnBookings();
  const label = data ? `${data.heldBookings.length} of ${MAX_HELD_BOOKING_COUNT} held` : 'Bookings';
  return (
    <Touchable
      aria-label={data ? `My bookings, ${label}` : 'My bookings'}
      onPress={onPress}
      style={tw`min-h-11 justify-center`}
    >
      <Pill label={`${label} ›`} />
    </Touchable>
  );
}

const findNextRowIndex = (rows) =>
  Math.max(
    0,
    rows.findIndex(({ cells }) => cells.some(({ state }) => state !== 'past')),
  );

/** The selected day and slot are route params, so a notification can open either. */
export function BookScreen({ navigation, route: { params = {} } }) {
  const { arena, timezone, isOrganizer } = useMember();
  const isOffline = useIsOffline();
  const { dates, date, today } = useBookableDates(params.date);
  const { rows, queries, isLoaded } = useDayRows(date);
  const courts = listActiveCourts(arena);
  const selectedCell = isLoaded
    ? findCell(rows, { courtId: params.courtId, start: Number(params.start) })
    : null;

  const selectSlot = useCallback(
    ({ courtId, start }) => navigation.setParams({ date, courtId, start: String(start) }),
    [navigation, date],
  );
  const closeSheet = () => navigation.setParams(NO_SLOT_PARAMS);

  // A tab keeps its params, but the slot and the challenge apply to one visit only.
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        navigation.setParams({ ...NO_SLOT_PARAMS, challengeId: undefined }),
      ),
    [navigation],
  );

  function renderDay() {
    if (courts.length === 0) {
      return (
        <EmptyState
          icon="tennisball-outline"
          title="No courts are open"
          message={
            isOrganizer
              ? 'Open a court so that players can book.'
              : 'Ask your organizer when booking opens again.'
          }
          actionLabel="Courts and hours"
          onAction={isOrganizer ? () => navigation.navigate('CourtsAndHours') : undefined}
        />
      );
    }
    const grid = (
      <SlotGrid
        courts={courts}
        rows={rows}
        timezone={timezone}
        initialRowIndex={findNextRowIndex(rows)}
        isLoading={!isLoaded}
        queries={queries}
        onSelect={selectSlot}
      />
    );
    // The grid is its own skeleton, so it keeps its scroll position while another day loads.
    const isUnavailable = !isLoaded && (isOffline || queries.some(({ error }) => error));
    return isUnavailable ? <QueryView queries={queries}>{() => grid}</QueryView> : grid;
  }

  return (
    <Page
      eyebrow={`${arena.name} · ${formatMonth(date)}`}
      title="Book a"
      accent="court"
      headerAction={<MyBookingsButton onPress={() => navigation.navigate('MyBookings')} />}
      queries={queries}
      isScrollable={false}
    >
      <DayStrip
        dates={dates}
        today={today}
        value={date}
        onChange={(nextDate) => navigation.setParams({ date: nextDate })}
        style={tw`pt-4.5 pb-3`}
      />
      {renderDay()}
      {selectedCell && (
        <SlotSheet
          key={getSlotId(selectedCell)}
          cell={selectedCell}
          rows={rows}
          challengeId={params.challengeId}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
