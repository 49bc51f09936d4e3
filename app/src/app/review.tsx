import { membersOnly } from '../accounts/MembersOnly.tsx';
import { ReviewScreen } from '../review/ReviewScreen.tsx';

export default membersOnly(ReviewScreen, 'reviewer');
