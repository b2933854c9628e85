import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../constants/tw.js';
import { PageHeader } from './PageHeader.jsx';
import { StaleDataBanner } from './StaleDataBanner.jsx';
import { useBottomInset, useScrollProps } from './useScrollProps.jsx';

/**
 * The frame of a screen: green header, gray sheet, safe areas and keyboard avoidance.
 * `queries` enables pull-to-refresh and the offline banner. `footer` stays above the keyboard.
 * With `isScrollable={false}`, the children bring their own scrolling and padding (see PageList).
 */
export function Page({
  eyebrow,
  title,
  accent,
  headerAction,
  headerContent,
  queries = [],
  isScrollable = true,
  scrollRef,
  footer,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollProps = useScrollProps(queries, { hasFooter: Boolean(footer) });

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-gray-50`}>
      <View style={[tw`bg-green-900 pb-6`, { paddingTop: top }]}>
        <PageHeader eyebrow={eyebrow} title={title} accent={accent} action={headerAction}>
          {headerContent}
        </PageHeader>
      </View>
      <View style={tw`flex-1 -mt-6 bg-gray-50 rounded-t-3xl overflow-hidden`}>
        <StaleDataBanner queries={queries} />
        {isScrollable ? (
          <ScrollView ref={scrollRef} tabIndex={0} {...scrollProps}>
            <View style={tw`gap-3`}>{children}</View>
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {Boolean(footer) && (
          <View
            style={[
              tw`px-5 pt-3 gap-2.5 bg-white border-t border-gray-200`,
              { paddingBottom: bottomInset + 12 },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
