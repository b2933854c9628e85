import { comeBack, goAway, returnAwayPlayers } from './away.js';
import { deleteClass, reorderClasses, saveClass } from './classes.js';
import { closeSeason, previewSeasonClose } from './closeSeason.js';
import { arrangeLadder, movePlayer } from './ladders.js';
import { deleteSeason, saveSeason, startSeason } from './seasons.js';
import { setMatchTiebreak } from './settings.js';

export const standingsHandlers = {
  commands: {
    'standings.goAway': goAway,
    'standings.comeBack': comeBack,
    'standings.arrangeLadder': arrangeLadder,
    'standings.movePlayer': movePlayer,
    'standings.saveClass': saveClass,
    'standings.reorderClasses': reorderClasses,
    'standings.deleteClass': deleteClass,
    'standings.setMatchTiebreak': setMatchTiebreak,
    'standings.saveSeason': saveSeason,
    'standings.deleteSeason': deleteSeason,
    'standings.startSeason': startSeason,
    'standings.previewSeasonClose': previewSeasonClose,
    'standings.closeSeason': closeSeason,
  },
  jobs: { returnAwayPlayers },
};
