import { membersOnly } from '../../../accounts/MembersOnly.tsx';
import { EditScreen } from '../../../report/EditScreen.tsx';

export default membersOnly(EditScreen);
