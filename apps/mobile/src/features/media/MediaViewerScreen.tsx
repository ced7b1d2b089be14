import { Screen } from '../../components/Screen';

export function MediaViewerScreen() {
  return <Screen title="MediaViewer">{null}</Screen>; // TODO
}
