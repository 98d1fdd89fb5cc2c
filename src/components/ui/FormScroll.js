import {ScrollView, StyleSheet, View} from 'react-native';
import {FORM_WIDTH, space, useLayout} from '../theme.js';

/**
 * A scrolling, centred column.
 * @param {{children: import('react').ReactNode, maxWidth?: number}} props
 */
export function FormScroll({children, maxWidth = FORM_WIDTH}) {
  const {gutter} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {padding: gutter}]}
    >
      <View style={[styles.column, {maxWidth}]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {alignItems: 'center'}, column: {width: '100%', gap: space.xl}});
