import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  createResultFormSchema,
  findFormIssue,
  toFormValues,
  toOutcome,
} from '../../functions/domain/resultForm.js';
import {
  enterScoreText,
  findScoreField,
  getScoreFieldName,
  listScoreFields,
} from '../../utils/scoreFields.js';

/** Moves the focus through the score fields as they are typed, including fields that a digit has just revealed. */
function useScoreFocus({ getValues, setValue }, initialName) {
  const [focusedName, setFocusedName] = useState(initialName);
  const [incompleteName, setIncompleteName] = useState(null);

  function moveFocus(name) {
    setFocusedName(name);
    if (!name) Keyboard.dismiss();
  }

  return {
    focusedName,
    incompleteName,
    onFocus: setFocusedName,
    onBlur(name) {
      const clearName = (currentName) => (currentName === name ? null : currentName);
      setFocusedName(clearName);
      setIncompleteName(clearName);
    },
    onChange(name, text) {
      const entry = enterScoreText(getValues(), name, text);
      setValue('sets', entry.sets, { shouldDirty: true });
      setIncompleteName(entry.isIncomplete ? entry.focusedName : null);
      moveFocus(entry.focusedName);
    },
    onBackspaceWhenEmpty(name) {
      const previousField = findScoreField(getValues(), name, -1);
      if (!previousField) return;
      setValue(previousField.name, '', { shouldDirty: true });
      moveFocus(previousField.name);
    },
    onDeciderChange(isMatchTiebreak) {
      setValue('isMatchTiebreak', isMatchTiebreak, { shouldDirty: true });
      moveFocus(listScoreFields(getValues()).find(({ digits }) => digits === '')?.name ?? null);
    },
  };
}

/** The state of the result form for `match`. `outcome` is null until the values are valid. */
export function useResultForm({ match, topSide, allowMatchTiebreak }) {
  const schema = useMemo(() => createResultFormSchema(allowMatchTiebreak), [allowMatchTiebreak]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toFormValues(match, topSide) });
  const values = useWatch({ control: form.control });
  const scoreFocus = useScoreFocus(form, match.winnerId ? null : getScoreFieldName(0, 'a'));
  const scrollRef = useRef(null);
  const { isDirty, isSubmitted } = form.formState;

  // Before a submit, an error waits until its set has been typed in full.
  const issue = findFormIssue(values, allowMatchTiebreak);
  const isTypingSet = listScoreFields(values).some(
    ({ name, setIndex, digits }) =>
      setIndex === issue?.setIndex && (digits === '' || name === scoreFocus.focusedName),
  );

  // The choice of player is above the score and the score's error is below it, so either can be off screen.
  function scrollToError(errors) {
    requestAnimationFrame(() => {
      if (errors.loserSide) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    });
  }

  function submitForm(onValid) {
    Keyboard.dismiss();
    form.handleSubmit((validValues) => onValid(toOutcome(validValues, match, topSide)), scrollToError)();
  }

  return {
    control: form.control,
    scrollRef,
    submitForm,
    isDirty,
    values,
    scoreFocus,
    visibleIssue: isSubmitted || !isTypingSet ? issue : null,
    outcome: schema.safeParse(values).success ? toOutcome(values, match, topSide) : null,
  };
}
