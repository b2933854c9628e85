import { GuideArticleScreen } from '../../player/guide/GuideArticleScreen.jsx';
import { LearnToScoreScreen } from '../../player/guide/LearnToScoreScreen.jsx';
import { GuideNavigator } from '../GuideNavigator.jsx';

export const guideRoutes = [
  { name: 'Guide', component: GuideNavigator, access: 'user', isTab: true },
  // Also root routes, so that a form can open them above itself and keep its input.
  { name: 'GuideArticle', component: GuideArticleScreen, access: 'user' },
  { name: 'LearnToScore', component: LearnToScoreScreen, access: 'user' },
];
