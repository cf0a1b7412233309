import { ShareSheet } from '../ShareSheet';

export function ShareScreen({ navigation, route }) {
  return <ShareSheet buildId={route.params.buildId} onClose={() => navigation.goBack()} />;
}
