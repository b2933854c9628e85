import { ChoiceField } from '../forms/ChoiceField.jsx';
import { FormField } from '../forms/FormField.jsx';
import { TextField } from '../forms/TextField.jsx';

const HAND_OPTIONS = [
  { value: 'right', label: 'Right-handed' },
  { value: 'left', label: 'Left-handed' },
];

export function ProfileFields({ form }) {
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        component={TextField}
        label="Name"
        hint="As other players see it in the rankings."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        component={TextField}
        label="Phone (optional)"
        hint="Private, unless you share it with opponents in Settings."
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        control={form.control}
        name="hand"
        component={ChoiceField}
        label="Playing hand"
        options={HAND_OPTIONS}
      />
    </>
  );
}
