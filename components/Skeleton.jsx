import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { Card } from './Card.jsx';

export function Skeleton({ rowCount = 4 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={tw`gap-2.5`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={tw`flex-row items-center gap-3`}>
          <View style={tw`w-10 h-10 rounded-full bg-gray-200`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-3/5 rounded-full bg-gray-200`} />
            <View style={tw`h-3 w-2/5 rounded-full bg-gray-100`} />
          </View>
        </Card>
      ))}
    </View>
  );
}
