import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { formatSeasonDates } from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { ButtonRow } from '../ButtonRow.jsx';
import { Card } from '../Card.jsx';
import { Pill } from '../Pill.jsx';

/** An active or upcoming season. `pill` is `{ label, tone }`; a null `actionLabel` hides that button. */
export function SeasonCard({ season, pill, actionLabel, onAction, onEdit }) {
  return (
    <Card stripe={pill.tone} style={tw`pl-4.5 gap-3`}>
      <View style={tw`gap-0.5`}>
        <View style={tw`flex-row items-start gap-2`}>
          <AppText variant="heading" style={tw`flex-1`}>
            {season.name}
          </AppText>
          <Pill {...pill} />
        </View>
        <AppText variant="caption">{formatSeasonDates(season)}</AppText>
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="Edit"
          aria-label={`Edit ${season.name}`}
          onPress={onEdit}
        />
        {actionLabel !== null && (
          <Button
            isCompact
            label={actionLabel}
            aria-label={`${actionLabel} ${season.name}`}
            onPress={onAction}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
