export { ObservationScreen as default } from '../../../observations/ObservationScreen.tsx';
