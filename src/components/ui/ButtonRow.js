import {StyleSheet, View} from 'react-native';
import {space} from '../theme.js';

/** @param {{children: import('react').ReactNode, alignEnd?: boolean}} props */
export function ButtonRow({children, alignEnd = false}) {
  return <View style={[styles.row, alignEnd && styles.end]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
  end: {justifyContent: 'flex-end'},
});
