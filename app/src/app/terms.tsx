export { TermsScreen as default } from '../operations/LegalScreen.tsx';
