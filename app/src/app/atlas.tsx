export { AtlasScreen as default } from '../atlas/AtlasScreen.tsx';
