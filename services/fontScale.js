import { Dimensions } from "react-native";

/** The system's text size, as a factor. */
export const fontScale = {
  get: () => Dimensions.get("window").fontScale,

  subscribe(listener) {
    const subscription = Dimensions.addEventListener("change", listener);
    return () => subscription.remove();
  }
};
