import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { MembersScreen } from '../../moderation/MembersScreen.tsx';

export default membersOnly(MembersScreen, 'admin');
