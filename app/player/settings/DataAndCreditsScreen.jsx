import { ListRow } from '../../../components/ListRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';

const DATA_USES = [
  {
    icon: 'mail',
    title: 'Contact details',
    subtitle:
      'Your e-mail address gets sign-in codes and notifications, and no player sees it. Opponents see your phone only if you share it.',
  },
  {
    icon: 'location',
    title: 'Location',
    subtitle:
      'Used only to find arenas. Your exact position stays on this phone, unless you place a new arena there.',
  },
  {
    icon: 'tennisball',
    title: 'What you create',
    subtitle:
      'Your arena’s members see your name, challenges and results. Only organizers see whose a booking is, unless it’s for a challenge.',
  },
  {
    icon: 'key',
    title: 'Account identifier',
    subtitle: 'A random number ties all of this to you. Upcourt has no adverts and no analytics.',
  },
  {
    icon: 'cloud',
    title: 'Where it’s kept',
    subtitle:
      'With Google Firebase, and in an offline copy on this phone until you sign out. Google Maps draws the map.',
  },
];

const CREDITS = [
  {
    title: 'GeoNames',
    subtitle:
      'The city list is an extract from geonames.org, under CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
  },
  { title: 'Inter', subtitle: 'Typeface by the Inter Project Authors, under the SIL Open Font License 1.1.' },
  { title: 'Ionicons', subtitle: 'Icons by Ionic, under the MIT License.' },
];

const renderRow = (row) => <ListRow key={row.title} {...row} />;

export function DataAndCreditsScreen() {
  return (
    <Page eyebrow="Settings" title="Data and credits">
      <Section title="What Upcourt uses">{DATA_USES.map(renderRow)}</Section>
      <Section title="Credits">{CREDITS.map(renderRow)}</Section>
    </Page>
  );
}
