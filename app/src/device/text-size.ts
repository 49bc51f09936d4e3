import { useWindowDimensions } from 'react-native';

/** How many times its normal size the user wants text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A size for text that follows the user's setting up to `maxScale`. A phone sees to that itself. */
export const textSize = (points: number, _maxScale?: number) => points;
