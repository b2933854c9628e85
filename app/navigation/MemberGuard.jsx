import { useMember } from '../../context/AccountContext.js';
import { NoArenaScreen } from '../newcomer/NoArenaScreen.jsx';

function MemberGuard({ children }) {
  return useMember() ? children : <NoArenaScreen />;
}

const renderMemberLayout = ({ children }) => <MemberGuard>{children}</MemberGuard>;

/** Returns the `layout` that guarantees `useMember()` to a route which requires an arena. */
export const getRouteLayout = ({ access }) =>
  ['member', 'organizer'].includes(access) ? renderMemberLayout : undefined;
