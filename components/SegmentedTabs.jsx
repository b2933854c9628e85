import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** The view switch in a page's header. `options` is `[{ value, label }]`. */
export function SegmentedTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={tw`flex-row bg-white/10 rounded-xl`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`grow shrink min-h-11 p-1`}
          >
            <View style={tw.style('grow justify-center rounded-lg px-1', isSelected && 'bg-white')}>
              <AppText
                variant="caption"
                weight="bold"
                tone={isSelected ? 'green' : 'white'}
                maxFontSizeMultiplier={1.3}
                style={tw`text-center`}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
