import { Archivo_500Medium } from "@expo-google-fonts/archivo/500Medium";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { loadAsync } from "expo-font";
import { Platform, TextInput } from "react-native";

/** Supplies what a native build has and a browser lacks. Does nothing on a phone. */
export async function prepareBrowser(): Promise<void> {
  if (Platform.OS !== "web") return;

  // The bottom sheet's text input calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  await loadAsync({
    "Archivo-Medium": Archivo_500Medium,
    "Archivo-Bold": Archivo_700Bold,
    "Archivo-ExtraBold": Archivo_800ExtraBold,
    "SpaceMono-Regular": SpaceMono_400Regular,
    "MaterialIcons-Regular": require("@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf"),
  });
}
