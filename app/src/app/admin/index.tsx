import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { AdminScreen } from '../../navigation/AdminScreen.tsx';

export default membersOnly(AdminScreen, 'admin');
