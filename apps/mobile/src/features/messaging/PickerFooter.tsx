import type { ComponentProps } from 'react';

import { Button } from '../../components/Button';
import { Column, Divider } from '../../components/Layout';

/** The button that submits a MemberPicker's selection. Pass it as a Screen's footer. */
export function PickerFooter(props: ComponentProps<typeof Button>) {
  return (
    <>
      <Divider />
      <Column paddingHorizontal="lg" paddingVertical="md">
        <Button {...props} />
      </Column>
    </>
  );
}
