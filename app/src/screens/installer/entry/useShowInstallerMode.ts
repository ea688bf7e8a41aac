import { CommonActions, useNavigation } from '@react-navigation/native';

/** Puts Home directly beneath installer mode, so that every way out of it leads there. */
export function useShowInstallerMode(): (installation: { homeId: string }) => void {
  const navigation = useNavigation();
  return ({ homeId }) =>
    navigation.dispatch(({ routes }) => {
      // The tabs that are there stay, or all of Home would be drawn again first.
      const tabs: object | undefined = routes.find(({ name }) => name === 'Tabs');
      return CommonActions.reset({
        index: 1,
        routes: [
          { ...tabs, name: 'Tabs', params: { screen: 'Home' } },
          { name: 'InstallerMode', params: { homeId } },
        ],
      });
    });
}
