import Feather from "@expo/vector-icons/Feather";
import { useColors } from "../../contexts/ThemeContext";

export default function Icon({ name, size = 22, color }) {
  const colors = useColors();
  return <Feather name={name} size={size} color={color ?? colors.textSecondary} aria-hidden />;
}
