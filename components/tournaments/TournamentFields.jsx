import { useWatch } from 'react-hook-form';
import { useMember } from '../../context/AccountContext.js';
import { DRAW_SIZES, getMinEntryCount } from '../../functions/domain/draw.js';
import { ALL_CLASSES_LABEL } from '../../utils/tournamentLabels.js';
import { ChoiceField } from '../forms/ChoiceField.jsx';
import { DateField } from '../forms/DateField.jsx';
import { FormField } from '../forms/FormField.jsx';
import { SelectField } from '../forms/SelectField.jsx';
import { TextField } from '../forms/TextField.jsx';

const DRAW_SIZE_OPTIONS = DRAW_SIZES.map((drawSize) => ({ value: drawSize, label: String(drawSize) }));

/** The fields of `tournamentDetailsSchema`. */
export function TournamentFields({ control, today }) {
  const { standings } = useMember();
  const [drawSize, deadlineDate, startDate] = useWatch({
    control,
    name: ['drawSize', 'deadlineDate', 'startDate'],
  });
  const classOptions = [
    { value: null, label: ALL_CLASSES_LABEL },
    ...standings.classes.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <FormField control={control} name="name" component={TextField} label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="classId"
        component={SelectField}
        label="Who can enter"
        options={classOptions}
      />
      <FormField
        control={control}
        name="drawSize"
        component={ChoiceField}
        label="Draw size"
        hint={`For ${getMinEntryCount(drawSize)} to ${drawSize} players. The top seeds get any byes.`}
        options={DRAW_SIZE_OPTIONS}
      />
      <FormField
        control={control}
        name="deadlineDate"
        component={DateField}
        label="Entries close on"
        minDate={today}
      />
      <FormField
        control={control}
        name="deadlineTime"
        component={TextField}
        label="Entries close at"
        hint="In the arena’s time, such as 20:00."
        keyboardType="numbers-and-punctuation"
      />
      <FormField
        control={control}
        name="startDate"
        component={DateField}
        label="First day"
        minDate={deadlineDate}
      />
      <FormField
        control={control}
        name="endDate"
        component={DateField}
        label="Last day"
        minDate={startDate}
      />
    </>
  );
}
