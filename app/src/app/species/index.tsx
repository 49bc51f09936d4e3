export { SearchScreen as default } from '../../species-pages/SearchScreen.tsx';
