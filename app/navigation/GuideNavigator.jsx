import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GlossaryScreen } from '../player/guide/GlossaryScreen.jsx';
import { GuideArticleScreen } from '../player/guide/GuideArticleScreen.jsx';
import { GuideHomeScreen } from '../player/guide/GuideHomeScreen.jsx';
import { GuideSectionScreen } from '../player/guide/GuideSectionScreen.jsx';
import { LearnToScoreScreen } from '../player/guide/LearnToScoreScreen.jsx';
import { RulingScreen } from '../player/guide/RulingScreen.jsx';
import { SituationsScreen } from '../player/guide/SituationsScreen.jsx';
import { WhosePointScreen } from '../player/guide/WhosePointScreen.jsx';

const Stack = createNativeStackNavigator();

/** The Guide tab has its own stack, so that the tab bar stays visible while reading. */
export function GuideNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="GuideHome" component={GuideHomeScreen} />
      <Stack.Screen name="GuideSection" component={GuideSectionScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="GuideArticle" component={GuideArticleScreen} />
      <Stack.Screen name="LearnToScore" component={LearnToScoreScreen} />
      <Stack.Screen name="WhosePoint" component={WhosePointScreen} />
      <Stack.Screen name="Situations" component={SituationsScreen} />
      <Stack.Screen name="Ruling" component={RulingScreen} />
    </Stack.Navigator>
  );
}
