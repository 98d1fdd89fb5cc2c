import {ScrollView, View} from 'react-native';
import {makeStyles, radius, space} from '../theme.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** @param {{glyph: import('./Icon.js').Glyph, title: string, text?: string, children?: import('react').ReactNode}} props */
export function EmptyState({glyph, title, text, children}) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.art}>
        <View style={styles.line} />
        <View style={styles.stroke}>
          <View style={styles.upright}>
            <Icon glyph={glyph} color="onMarker" size={36} />
          </View>
        </View>
        <View style={[styles.line, styles.shortLine]} />
      </View>
      <Text headingLevel={2} variant="title" style={styles.words}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="softInk" style={styles.words}>
          {text}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl},
  art: {width: 136, gap: space.md, marginBottom: space.lg},
  line: {height: 8, marginHorizontal: space.sm, borderRadius: radius.round, backgroundColor: colors.rule},
  shortLine: {width: 76},
  stroke: {
    alignItems: 'center',
    padding: space.md,
    backgroundColor: colors.marker,
    transform: [{skewX: '-7deg'}],
  },
  upright: {transform: [{skewX: '7deg'}]},
  words: {maxWidth: 440, textAlign: 'center'},
  actions: {marginTop: space.lg, gap: space.sm},
}));
