export { NearbyScreen as default } from '../nearby/NearbyScreen.tsx';
