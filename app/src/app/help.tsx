import { membersOnly } from '../accounts/MembersOnly.tsx';
import { HelpScreen } from '../identification/HelpScreen.tsx';

export default membersOnly(HelpScreen);
