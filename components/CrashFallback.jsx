import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { EmptyState } from './EmptyState.jsx';

export function CrashFallback({ error, resetErrorBoundary }) {
  return (
    <View style={tw`flex-1 justify-center bg-gray-50 p-5`}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your results and bookings are safe."
        actionLabel="Start again"
        onAction={resetErrorBoundary}
      />
      <AppText selectable variant="caption" style={tw`text-center`}>
        {error.message}
      </AppText>
    </View>
  );
}
