import { membersOnly } from '../accounts/MembersOnly.tsx';
import { AccountScreen } from '../profile/AccountScreen.tsx';

export default membersOnly(AccountScreen);
