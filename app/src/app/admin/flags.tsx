import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { FlagsScreen } from '../../moderation/FlagsScreen.tsx';

export default membersOnly(FlagsScreen, 'admin');
