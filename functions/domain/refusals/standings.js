export const standingsRefusals = {
  'no-active-season':
    'No season is running. Results and challenges open when an organizer starts the next one.',
  'season-ended': 'The season’s last day has passed. An organizer can extend it or start the next one.',
  'season-closed': 'That season is closed, so it can no longer be changed.',
  'class-not-found': 'That class no longer exists. Pick another.',
};
