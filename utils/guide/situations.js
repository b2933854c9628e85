import situationGroups from '../../content/guide/situations.json' with { type: 'json' };

export const SITUATION_GROUPS = situationGroups;
export const SITUATIONS = SITUATION_GROUPS.flatMap((group) => group.situations);

export const findSituationGroup = (groupId) => SITUATION_GROUPS.find((group) => group.id === groupId);
export const findSituation = (situationId) => SITUATIONS.find((situation) => situation.id === situationId);
