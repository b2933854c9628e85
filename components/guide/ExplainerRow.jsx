import { ListRow } from '../ListRow.jsx';

const EXPLAINERS = {
  WhosePoint: { icon: 'help-circle', title: 'Whose point?', subtitle: 'Three taps to the ruling' },
  LearnToScore: {
    icon: 'calculator',
    title: 'Learn to score',
    subtitle: 'Who serves, which side, when to change',
  },
};

export function ExplainerRow({ routeName, onOpen }) {
  return <ListRow {...EXPLAINERS[routeName]} onPress={() => onOpen(routeName)} />;
}
