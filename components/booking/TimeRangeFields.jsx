import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { timeSchema } from '../../functions/domain/schedule.js';
import { endsNextDay } from '../../functions/domain/slots.js';
import { FormField } from '../forms/FormField.jsx';
import { TimeField } from './TimeField.jsx';

/** Two time fields side by side. `startField` and `endField` are `{ name, label, placeholder }`. */
export function TimeRangeFields({ control, startField, endField }) {
  const [startTime, endTime] = useWatch({ control, name: [startField.name, endField.name] }).map(
    (text) => timeSchema.safeParse(text).data,
  );
  const isOvernight = Boolean(startTime && endTime) && endsNextDay(startTime, endTime);
  const sharedProps = { control, component: TimeField, style: tw`flex-1` };
  return (
    <View style={tw`flex-row gap-3`}>
      <FormField {...sharedProps} {...startField} />
      <FormField {...sharedProps} {...endField} hint={isOvernight ? 'On the next day' : undefined} />
    </View>
  );
}
