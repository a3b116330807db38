import { useNavigation } from "expo-router";
import { goBack } from "./navigation";

/** Returns `closeScreen()`, for use after an await. It does nothing if the user has already left. */
export default function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) goBack();
  };
}
