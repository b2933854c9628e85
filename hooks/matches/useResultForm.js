import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toAsciiDigits } from '../../functions/domain/digits.js';
import {
  createResultFormSchema,
  findFormIssue,
  toFormValues,
  toOutcome,
} from '../../functions/domain/resultForm.js';
import { getScoreFieldName, isFieldComplete, listScoreFields } from '../../utils/scoreFields.js';

/** Moves the focus through the score fields as they are typed, including fields that a digit has just revealed. */
function useScoreFocus({ getValues, setValue }, initialName) {
  const [focusedName, setFocusedName] = useState(initialName);

  function findAdjacentFields(name) {
    const fields = listScoreFields(getValues());
    const index = fields.findIndex((field) => field.name === name);
    return { previous: fields[index - 1], current: fields[index], next: fields[index + 1] };
  }

  function focusField(field) {
    setFocusedName(field?.name ?? null);
    if (!field) Keyboard.dismiss();
  }

  return {
    focusedName,
    onFocus: setFocusedName,
    onBlur: (name) => setFocusedName((currentName) => (currentName === name ? null : currentName)),
    onChange(name, text) {
      const digits = toAsciiDigits(text).replace(/\D/g, '');
      const previousDigits = getValues(name);
      const hasSeparator = digits !== '' && digits.length < text.length;
      setValue(name, digits, { shouldDirty: true });

      const { current, next } = findAdjacentFields(name);
      if (hasSeparator || isFieldComplete(getValues(), current, previousDigits)) focusField(next);
    },
    onBackspaceWhenEmpty(name) {
      const { previous } = findAdjacentFields(name);
      if (!previous) return;
      setValue(previous.name, '', { shouldDirty: true });
      focusField(previous);
    },
    onDeciderChange(isMatchTiebreak) {
      setValue('isMatchTiebreak', isMatchTiebreak, { shouldDirty: true });
      focusField(listScoreFields(getValues()).find(({ digits }) => digits === ''));
    },
  };
}

/** The state of the result form for `match`. `outcome` is null until the values are valid. */
export function useResultForm({ match, topSide, allowMatchTiebreak }) {
  const schema = useMemo(() => createResultFormSchema(allowMatchTiebreak), [allowMatchTiebreak]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toFormValues(match, topSide) });
  const values = useWatch({ control: form.control });
  const scoreFocus = useScoreFocus(form, match.winnerId ? null : getScoreFieldName(0, 'a'));
  const { isDirty, isSubmitted } = form.formState;

  // Before a submit, an error waits until its set has been typed in full.
  const issue = findFormIssue(values, allowMatchTiebreak);
  const isTypingSet = listScoreFields(values).some(
    ({ name, setIndex, digits }) =>
      setIndex === issue?.setIndex && (digits === '' || name === scoreFocus.focusedName),
  );

  return {
    control: form.control,
    handleSubmit: form.handleSubmit,
    isDirty,
    values,
    scoreFocus,
    visibleIssue: isSubmitted || !isTypingSet ? issue : null,
    outcome: schema.safeParse(values).success ? toOutcome(values, match, topSide) : null,
  };
}
