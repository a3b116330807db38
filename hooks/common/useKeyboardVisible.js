import { useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";

export default function useKeyboardVisible() {
  const { keyboard } = useServices();
  const [isVisible, setIsVisible] = useState(() => keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      keyboard.addListener("keyboardDidHide", () => setIsVisible(false))
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [keyboard]);
  return isVisible;
}
