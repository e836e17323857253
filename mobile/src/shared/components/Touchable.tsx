import { useState, type KeyboardEvent, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<View>;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with hover, press and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  // In a browser, Pressable handles the space bar only for the `button` role.
  const needsKeyHandler = Platform.OS === 'web' && role !== 'button' && !pressableProps.disabled;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      {...pressableProps}
      {...(needsKeyHandler && { onKeyDown: handleKeyDown })}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        isHovered && styles.hovered,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
