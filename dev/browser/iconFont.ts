import { loadAsync } from 'expo-font';

/** A native build embeds the icon font, so the app does not load it. */
export function loadIconFont(): Promise<void> {
  return loadAsync('Ionicons', require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'));
}
