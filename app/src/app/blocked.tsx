import { membersOnly } from '../accounts/MembersOnly.tsx';
import { BlockedScreen } from '../moderation/BlockedScreen.tsx';

export default membersOnly(BlockedScreen);
