export { ResetPasswordScreen as default } from '../profile/ResetPasswordScreen.tsx';
