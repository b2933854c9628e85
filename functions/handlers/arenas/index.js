import { createArena, updateArena } from './arenaCommands.js';
import { leaveArena, makeOrganizer, removeMember } from './memberCommands.js';
import { approveMember, rejectMember, requestToJoin, withdrawRequest } from './requestCommands.js';

export const arenasHandlers = {
  commands: {
    'arenas.create': createArena,
    'arenas.update': updateArena,
    'arenas.requestToJoin': requestToJoin,
    'arenas.withdrawRequest': withdrawRequest,
    'arenas.approveMember': approveMember,
    'arenas.rejectMember': rejectMember,
    'arenas.makeOrganizer': makeOrganizer,
    'arenas.removeMember': removeMember,
    'arenas.leave': leaveArena,
  },
};
