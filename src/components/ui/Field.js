import {StyleSheet, View} from 'react-native';
import {space} from '../theme.js';
import {Text} from './Text.js';
import {useAnnouncement} from './useAnnouncement.js';

/**
 * A control between its label and its error or hint.
 * @param {{label: string, hint?: string, error?: string | null, children: import('react').ReactNode}} props
 */
export function Field({label, hint, error, children}) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="softInk">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: space.sm}});
