import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { LoadedDataScreen } from '../../operations/LoadedDataScreen.tsx';

export default membersOnly(LoadedDataScreen, 'admin');
