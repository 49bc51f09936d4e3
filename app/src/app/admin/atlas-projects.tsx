import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { AtlasProjectsScreen } from '../../atlas/AtlasProjectsScreen.tsx';

export default membersOnly(AtlasProjectsScreen, 'admin');
