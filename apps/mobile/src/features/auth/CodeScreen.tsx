import { api } from '../../api/api';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { CodeForm } from './CodeForm';
import { getDeviceName } from './deviceName';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [requestSignInCode] = api.useRequestSignInCodeMutation();
  const [verifySignInCode] = api.useVerifySignInCodeMutation();

  async function signIn(code: string) {
    const codeVerification = { email, code, deviceName: getDeviceName() };
    const grant = await verifySignInCode({ codeVerification }).unwrap();
    await dispatch(startSession(grant));
  }

  return (
    <CodeForm
      email={email}
      verifyCode={signIn}
      requestCode={() => requestSignInCode({ codeRequest: { email } }).unwrap()}
    />
  );
}
