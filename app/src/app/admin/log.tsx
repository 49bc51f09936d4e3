import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { LogScreen } from '../../moderation/LogScreen.tsx';

export default membersOnly(LogScreen, 'admin');
