export { PrivacyScreen as default } from '../operations/LegalScreen.tsx';
