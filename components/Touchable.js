import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
