import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../constants/tw.js';
import { PageHeader } from '../PageHeader.jsx';
import { StaleDataBanner } from '../StaleDataBanner.jsx';
import { useScrollProps } from '../useScrollProps.jsx';
import { Wordmark } from '../Wordmark.jsx';

/** Home's variant of Page: the greeting scrolls away, and `tiles` overlap the header. */
export function HomePage({ eyebrow, title, accent, headerActions, tiles, queries, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={tw`flex-1 bg-gray-50`}>
      <View
        style={[tw`flex-row items-center justify-between px-5 pb-2 bg-green-900`, { paddingTop: top + 12 }]}
      >
        <Wordmark />
        <View style={tw`flex-row gap-2`}>{headerActions}</View>
      </View>
      <ScrollView {...useScrollProps(queries)}>
        <View style={tw`-mx-5 -mt-9`}>
          <View style={tw`bg-green-900`}>
            <PageHeader eyebrow={eyebrow} title={title} accent={accent} />
            <View style={tw`h-7 mt-11 -mb-px bg-gray-50 rounded-t-3xl`} />
          </View>
          <View style={tw`-mt-18 px-5`}>{tiles}</View>
          <StaleDataBanner queries={queries} />
        </View>
        <View style={tw`gap-3 mt-4`}>{children}</View>
      </ScrollView>
    </View>
  );
}
