import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns a function that pushes an article onto the nearest stack: the Guide tab's or the root's. */
export function useOpenArticle() {
  const navigation = useNavigation();
  return (articleId) => {
    Keyboard.dismiss();
    navigation.push('GuideArticle', { articleId });
  };
}
