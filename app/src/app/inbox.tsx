import { membersOnly } from '../accounts/MembersOnly.tsx';
import { InboxScreen } from '../inbox/InboxScreen.tsx';

export default membersOnly(InboxScreen);
