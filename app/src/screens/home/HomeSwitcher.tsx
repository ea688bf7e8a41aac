import { useNavigation } from '@react-navigation/native';
import { LIMITS, type Home } from '@roomtide/core/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHomes } from '../../api/homes';
import { Button, CheckRow, Icon, ListGroup, Sheet, Text, Touchable } from '../../components';
import { capitalise } from '../../format';
import { selectHome } from '../../store/preferences';
import { size, space } from '../../theme';

export function HomeSwitcher({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  const { data: homes = [] } = useHomes();
  const [open, setOpen] = useState(false);
  const closeAnd = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };

  return (
    <>
      <Touchable
        aria-label={`${home.name}, switch home`}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Text variant="label" numberOfLines={1}>
          {home.name}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Your homes">
        <ListGroup>
          {homes.map(({ id, name, role, stationOnline }) => (
            <CheckRow
              key={id}
              role="radio"
              icon={House}
              title={name}
              subtitle={`${capitalise(role)}${stationOnline ? '' : ' · Base station offline'}`}
              checked={id === home.id}
              onPress={closeAnd(() => selectHome(id))}
            />
          ))}
        </ListGroup>
        {homes.length < LIMITS.homesPerUser && (
          <Button
            label="Add a home"
            icon={Plus}
            variant="outline"
            onPress={closeAnd(() => navigation.navigate('AddHome'))}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
  },
});
