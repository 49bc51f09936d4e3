export { ForgotPasswordScreen as default } from '../profile/ForgotPasswordScreen.tsx';
