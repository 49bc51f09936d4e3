import { membersOnly } from '../../accounts/MembersOnly.tsx';
import { SensitiveSpeciesScreen } from '../../hiding/SensitiveSpeciesScreen.tsx';

export default membersOnly(SensitiveSpeciesScreen, 'admin');
