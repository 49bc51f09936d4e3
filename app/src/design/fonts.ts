import { AlbertSans_400Regular } from '@expo-google-fonts/albert-sans/400Regular';
import { AlbertSans_400Regular_Italic } from '@expo-google-fonts/albert-sans/400Regular_Italic';
import { AlbertSans_600SemiBold } from '@expo-google-fonts/albert-sans/600SemiBold';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { loadAsync } from 'expo-font';
import { fonts } from './theme.ts';

export const loadFonts = () =>
  loadAsync({
    [fonts.display]: Lexend_600SemiBold,
    [fonts.text]: AlbertSans_400Regular,
    [fonts.italic]: AlbertSans_400Regular_Italic,
    [fonts.strong]: AlbertSans_600SemiBold,
  });
