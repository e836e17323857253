import { createContext, useContext, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Whether the Tab key stops only at the group's checked option. */
const SingleTabStopContext = createContext(false);

interface RadioGroupProps extends ViewProps {
  /** The accessible name. */
  label: string;
  /** Whether one of the options is checked. */
  hasSelection?: boolean;
  /** False where a selection closes the group: the arrow keys then only move the focus. */
  selectOnFocus?: boolean;
}

/** Holds `RadioOption`s. In a browser, the arrow keys move between them. */
export function RadioGroup({
  label,
  hasSelection = true,
  selectOnFocus = true,
  ...viewProps
}: RadioGroupProps): ReactElement {
  function handleKeyDown(event: KeyboardEvent): void {
    const step = ARROW_KEY_STEPS[event.key];
    // Alt or Command with an arrow key is the browser's Back and Forward.
    if (step === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    const options = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="radio"]')];
    const index = options.findIndex((option) => option === event.target);
    const nextOption = options.at((index + step) % options.length);
    nextOption?.focus();
    if (selectOnFocus) nextOption?.click();
  }

  return (
    <SingleTabStopContext value={hasSelection && selectOnFocus}>
      <View
        role="radiogroup"
        aria-label={label}
        {...viewProps}
        {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      />
    </SingleTabStopContext>
  );
}

export function RadioOption({
  checked,
  ...touchableProps
}: TouchableProps & { checked: boolean }): ReactElement {
  const hasSingleTabStop = useContext(SingleTabStopContext);
  // On Android, a negative `tabIndex` would put the option out of a keyboard's reach.
  const isSkipped = Platform.OS === 'web' && hasSingleTabStop && !checked;
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      tabIndex={isSkipped ? -1 : undefined}
      {...touchableProps}
    />
  );
}
