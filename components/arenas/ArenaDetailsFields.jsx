import { SURFACE_LABELS } from '../../functions/domain/arenas.js';
import { LOCATION_FAILURE_MESSAGES } from '../../utils/arenaLabels.js';
import { Button } from '../Button.jsx';
import { ChoiceField } from '../forms/ChoiceField.jsx';
import { FieldFrame } from '../forms/FieldFrame.jsx';
import { FormField } from '../forms/FormField.jsx';
import { TextField } from '../forms/TextField.jsx';
import { Notice } from '../Notice.jsx';
import { CityField } from './CityField.jsx';
import { MapCard } from './MapCard.jsx';

const SURFACE_OPTIONS = Object.entries(SURFACE_LABELS).map(([value, label]) => ({ value, label }));

/** The fields of `arenaDetailsSchema`. `placement` comes from useArenaPlacement. */
export function ArenaDetailsFields({ control, placement }) {
  const { pin, mapCenter, locationFailure } = placement;
  return (
    <>
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Arena name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="address"
        component={TextField}
        label="Address"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormField
        control={control}
        name="city"
        component={CityField}
        onSelect={placement.setLocationFromCity}
      />
      <Button
        variant="secondary"
        icon="locate"
        label="Use my current location"
        isLoading={placement.isLocating}
        onPress={placement.setLocationFromDevice}
      />
      {locationFailure && <Notice tone="warning" message={LOCATION_FAILURE_MESSAGES[locationFailure]} />}
      {pin && (
        <FieldFrame hint="Tap the map to move the pin to the entrance. Anyone on Upcourt can see it.">
          <MapCard
            label="Arena position"
            framedPoints={[mapCenter]}
            markers={[{ ...pin, id: 'pin' }]}
            onSelectPoint={placement.movePin}
          />
        </FieldFrame>
      )}
      <FormField
        control={control}
        name="surface"
        component={ChoiceField}
        label="Surface"
        options={SURFACE_OPTIONS}
      />
    </>
  );
}
