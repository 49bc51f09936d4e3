import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { MyObservationsScreen } from '../../observations/MyObservationsScreen.tsx';

export default membersOnly(MyObservationsScreen);
