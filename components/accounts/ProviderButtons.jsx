import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useServices } from '../../context/ServicesContext.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';

const PROVIDERS = [
  { name: 'apple', label: 'Continue with Apple', icon: 'logo-apple' },
  { name: 'google', label: 'Continue with Google', icon: 'logo-google' },
];

/** A button for each provider that the settings name. `command` is a mutation of the provider's name. */
export function ProviderButtons({ command }) {
  const { socialProviders } = useServices().settings;
  const providers = PROVIDERS.filter(({ name }) => socialProviders.includes(name));
  if (providers.length === 0) return null;

  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 h-px bg-gray-200`} />
        <AppText variant="caption">or</AppText>
        <View style={tw`flex-1 h-px bg-gray-200`} />
      </View>
      {providers.map(({ name, label, icon }) => (
        <Button
          key={name}
          variant="monochrome"
          icon={icon}
          label={label}
          disabled={command.isPending}
          isLoading={command.isPending && command.variables === name}
          onPress={() => command.mutate(name)}
        />
      ))}
    </>
  );
}
