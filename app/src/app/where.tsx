export { WhereScreen as default } from '../areas/WhereScreen.tsx';
