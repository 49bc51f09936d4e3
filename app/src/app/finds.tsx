export { FindsScreen as default } from '../exports/FindsScreen.tsx';
