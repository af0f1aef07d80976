import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { TYPEFACE } from './tokens';

/** True once text can be drawn: in the bundled fonts or, should they fail to load, the system's. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    [TYPEFACE.regular]: Inter_400Regular,
    [TYPEFACE.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
