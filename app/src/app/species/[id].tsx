export { SpeciesScreen as default } from '../../species-pages/SpeciesScreen.tsx';
