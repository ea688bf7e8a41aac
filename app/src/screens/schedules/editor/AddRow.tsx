import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';

/** The last row of a list that can grow. */
export function AddRow(props: { label: string; onPress: () => void }): ReactNode {
  return <Button icon={Plus} variant="ghost" style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', paddingHorizontal: 7, gap: 20 },
});
