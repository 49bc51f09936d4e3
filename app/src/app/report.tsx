import { membersOnly } from '../accounts/MembersOnly.tsx';
import { ReportScreen } from '../report/ReportScreen.tsx';

export default membersOnly(ReportScreen);
