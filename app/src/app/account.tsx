import { AccountScreen } from '../accounts/AccountScreen.tsx';
import { membersOnly } from '../accounts/MembersOnly.tsx';

export default membersOnly(AccountScreen);
