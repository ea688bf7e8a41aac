import { useNavigation } from '@react-navigation/native';

/** Puts Home directly beneath installer mode, so that every way out of it leads there. */
export function useShowInstallerMode(): (installation: { homeId: string }) => void {
  const navigation = useNavigation();
  return ({ homeId }) =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'InstallerMode', params: { homeId } }],
    });
}
