import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

const InertContext = createContext(false);

export function useIsInert(): boolean {
  return use(InertContext);
}

/** Returns the `tabIndex` of a control or scroll view that a hardware keyboard can focus. */
export function useTabIndex() {
  return useIsInert() ? -1 : 0;
}

/** While `isInert`, its content stays mounted but is skipped by screen readers and keyboard focus. */
export function InertView({ isInert, children, ...props }: ViewProps & { isInert: boolean }) {
  const isParentInert = useIsInert();
  return (
    // A collapsable view gains and loses its native view with aria-hidden, which reparents the content.
    <View {...props} collapsable={false} aria-hidden={isInert}>
      <InertContext value={isInert || isParentInert}>{children}</InertContext>
    </View>
  );
}
