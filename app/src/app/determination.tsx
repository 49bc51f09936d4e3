import { membersOnly } from '../accounts/MembersOnly.tsx';
import { DeterminationScreen } from '../report/ReportScreen.tsx';

export default membersOnly(DeterminationScreen);
