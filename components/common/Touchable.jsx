import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the button role that dims while it is pressed. */
export default function Touchable({ style, pressedStyle, role = "button", ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && [styles.pressed, pressedStyle]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 }
});
