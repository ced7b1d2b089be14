import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from 'react';
import { type FocusEvent, View } from 'react-native';

interface AccessoryRegistry {
  /** The input that received focus last, if it has an accessory. */
  activeInputId: string | null;
  setActiveInputId: (id: string | null) => void;
  setAccessory: (accessory: ReactNode) => void;
}

const RegistryContext = createContext<AccessoryRegistry | null>(null);
// A context of its own, so that a keystroke renders the slot and no other input.
const AccessoryContext = createContext<ReactNode>(null);

function useRegistry(): AccessoryRegistry {
  const registry = use(RegistryContext);
  if (!registry) throw new Error('input accessories require an InputAccessoryProvider');
  return registry;
}

/** Lets an input show controls above the keyboard. React Native's InputAccessoryView is iOS only. */
export function InputAccessoryProvider({ children }: { children: ReactNode }) {
  const [activeInputId, setActiveInputId] = useState<string | null>(null);
  const [accessory, setAccessory] = useState<ReactNode>(null);
  const registry = useMemo(
    () => ({ activeInputId, setActiveInputId, setAccessory }),
    [activeInputId],
  );
  return (
    <RegistryContext value={registry}>
      <AccessoryContext value={accessory}>{children}</AccessoryContext>
    </RegistryContext>
  );
}

/** Removes the accessory when focus moves to a descendant that has none. */
export function InputAccessoryScope({ children }: { children: ReactNode }) {
  const { setActiveInputId } = useRegistry();
  return <View onFocus={() => setActiveInputId(null)}>{children}</View>;
}

export function InputAccessorySlot() {
  return use(AccessoryContext);
}

/** Returns an input's focus handler, after which the slot shows `accessory`. */
export function useInputAccessory(accessory: ReactNode): (event: FocusEvent) => void {
  const inputId = useId();
  const { activeInputId, setActiveInputId, setAccessory } = useRegistry();
  const isActive = activeInputId === inputId;

  useEffect(() => {
    if (!isActive) return;
    setAccessory(accessory);
    return () => setAccessory(null);
  }, [accessory, isActive, setAccessory]);

  return function handleFocus(event) {
    event.stopPropagation();
    setActiveInputId(inputId);
  };
}
